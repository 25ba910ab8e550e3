import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CYCLES } from '@domain/enums';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import type { FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { Columns } from '@/components/ui/Columns';
import type { ContractFormValues, LockedFields } from './contractSchema';

interface ContractTermFieldsProps extends Pick<FieldProps<ContractFormValues>, 'control'> {
  lockedFields: LockedFields;
}

export function ContractTermFields({ control, lockedFields }: ContractTermFieldsProps): ReactNode {
  const { t } = useTranslation();
  const cycleOptions = CYCLES.map((cycle) => ({
    value: cycle,
    label: t(`contracts.cycles.${cycle}`),
  }));
  return (
    <>
      <Columns minColumnWidth={170}>
        <DateField
          control={control}
          name="startDate"
          label={t('contracts.startDate')}
          disabled={lockedFields.includes('startDate')}
          isRequired
        />
        <DateField control={control} name="endDate" label={t('contracts.endDate')} isRequired />
      </Columns>
      <ChoiceField
        control={control}
        name="cycle"
        label={t('contracts.cycle')}
        options={cycleOptions}
        disabled={lockedFields.includes('cycle')}
        isRequired
      />
      <TextField
        control={control}
        name="paymentTermDays"
        type="integer"
        label={t('contracts.paymentTermDays')}
        hint={t('contracts.paymentTermHint')}
      />
      <Columns>
        <TextField
          control={control}
          name="clientFeeCents"
          type="decimal"
          label={t('contracts.clientFee')}
          hint={t('contracts.clientFeeHint')}
          isRequired
        />
        <TextField
          control={control}
          name="payableCents"
          type="decimal"
          label={t('contracts.payable')}
          hint={t('contracts.payableHint')}
          isRequired
        />
      </Columns>
      <TextField
        control={control}
        name="partnerSharePct"
        type="decimal"
        label={t('contracts.sharePct')}
        isRequired
      />
    </>
  );
}
