import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { formatDecimal } from '@domain/moneyFormat';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { Divider } from '@/components/ui/Divider';
import { inputStyles } from '@/components/ui/inputStyles';
import { colors, tones } from '@/constants/theme';
import type { UnpaidBill } from '@/services/api/balances';
import { joinDetails } from '@/utils/format';
import { parseAdjustment } from './allocation';
import { describeUnpaidBill } from './transferSchema';

interface AllocationRowProps {
  bill: UnpaidBill;
  allocatedCents: number;
  /** Undefined while the amount is allocated automatically. */
  adjustment: string | undefined;
  onAdjust: (text: string) => void;
}

export function AllocationRow({
  bill,
  allocatedCents,
  adjustment,
  onAdjust,
}: AllocationRowProps): ReactNode {
  const { t } = useTranslation();
  const label = describeUnpaidBill(bill);
  const { balanceCents } = bill;
  const isInvalid = adjustment !== undefined && parseAdjustment(bill, adjustment) === undefined;
  return (
    <>
      <Divider />
      <Columns>
        <>
          <AppText variant="label">{label}</AppText>
          <AppText variant="caption">
            {joinDetails(bill.storeName, t('balances.transfer.billBalance', { balanceCents }))}
          </AppText>
        </>
        <TextInput
          aria-label={label}
          inputMode="decimal"
          selectTextOnFocus
          value={adjustment ?? formatDecimal(allocatedCents)}
          onChangeText={onAdjust}
          style={[
            inputStyles.frame,
            inputStyles.text,
            styles.input,
            adjustment !== undefined && styles.adjusted,
            isInvalid && inputStyles.invalidFrame,
          ]}
        />
      </Columns>
      {isInvalid && (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {t('balances.transfer.invalidAdjustment', { balanceCents })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  adjusted: { backgroundColor: tones.amber.background },
});
