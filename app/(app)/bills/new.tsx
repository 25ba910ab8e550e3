import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { getLastDayOfMonth } from '@domain/calendar';
import { BILL_KINDS } from '@domain/enums';
import { parseBillFilter } from '@/components/bills/billFilterParams';
import { getLastBillableMonth } from '@/components/bills/billingMonths';
import { ContractPicker } from '@/components/contracts/ContractPicker';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { MonthField } from '@/components/form/MonthField';
import { RecordField } from '@/components/form/RecordField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useCreateBill } from '@/hooks/useBills';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { getCurrentMonth } from '@/utils/companyTime';
import {
  amountField,
  dateField,
  monthField,
  pickedIdField,
  toPickedRecord,
} from '@/utils/formFields';

const billSchema = z.object({
  contractId: pickedIdField,
  kind: z.enum(BILL_KINDS),
  periodMonth: monthField,
  amountCents: amountField,
  dueDate: dateField,
});

/** The route's params prefill the form, for replacing a voided bill. */
export default function NewBillScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ contractNumber?: string; dueDate?: string }>();
  const {
    contractId,
    kind = 'receivable',
    periodMonth = getCurrentMonth(),
  } = parseBillFilter(params);
  const form = useSubmitForm({
    draftKey: contractId ? `bill/new/${contractId}/${kind}/${periodMonth}` : 'bill/new',
    schema: billSchema,
    defaultValues: {
      contractId: toPickedRecord(contractId, params.contractNumber),
      kind,
      periodMonth,
      amountCents: '',
      dueDate: dateField.safeParse(params.dueDate ?? '').data ?? getLastDayOfMonth(periodMonth),
    },
    write: useCreateBill(),
    successMessage: t('bills.created'),
    onSuccess: ({ id }) => router.replace(`/bills/${id}`),
  });
  const fieldProps = { control: form.control, isRequired: true };

  return (
    <FormScreen section="bills" title={t('bills.new')} form={form} submitLabel={t('common.save')}>
      <Notice message={t('bills.newExplanation')} />
      <RecordField
        {...fieldProps}
        name="contractId"
        label={t('contracts.contract')}
        renderPicker={(props) => <ContractPicker {...props} />}
      />
      <ChoiceField
        {...fieldProps}
        name="kind"
        label={t('bills.kind')}
        options={BILL_KINDS.map((value) => ({ value, label: t(`bills.kinds.${value}`) }))}
      />
      <MonthField
        {...fieldProps}
        name="periodMonth"
        label={t('bills.period')}
        maxMonth={getLastBillableMonth()}
      />
      <TextField {...fieldProps} name="amountCents" type="decimal" label={t('bills.amount')} />
      <DateField {...fieldProps} name="dueDate" label={t('bills.dueDate')} />
    </FormScreen>
  );
}
