import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import type { ResultOf } from '@/services/api/types';
import { findAmountError, type TransferFormValues } from './transferSchema';

/** A half-typed amount such as "10,0" is invalid, so an error waits for a pause in typing. */
const DEBOUNCE_MS = 700;

interface TransferAmountFieldProps extends Pick<FieldProps<TransferFormValues>, 'control'> {
  unpaidBills: ResultOf<'listUnpaidBills'>;
}

/** Shows its error before Save, because the allocation below depends on the amount. */
export function TransferAmountField({ control, unpaidBills }: TransferAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const text = useWatch({ control, name: 'amountCents' });
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const shouldValidate = text !== '' && text === debouncedText;
  return (
    <TextField
      control={control}
      name="amountCents"
      type="decimal"
      label={t('bills.amount')}
      liveErrorMessage={shouldValidate ? findAmountError(unpaidBills, text) : undefined}
      isRequired
    />
  );
}
