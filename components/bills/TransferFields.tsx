import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import type { FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { getToday } from '@/utils/companyTime';
import { dateField, optionalNameField } from '@/utils/formFields';

export const transferShape = { paidOn: dateField, reference: optionalNameField };

/** The date and reference of a payment, for a form whose schema includes `transferShape`. */
export function TransferFields<Values extends { paidOn: string; reference: string }>({
  control,
}: Pick<FieldProps<Values>, 'control'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        control={control}
        name={'paidOn' as Path<Values>}
        label={t('bills.paidOn')}
        maxDate={getToday()}
        isRequired
      />
      <TextField
        control={control}
        name={'reference' as Path<Values>}
        label={t('bills.reference')}
        placeholder={t('bills.referencePlaceholder')}
      />
    </>
  );
}
