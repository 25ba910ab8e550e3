import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { formatDecimal } from '@domain/moneyFormat';
import { TextField } from '@/components/form/TextField';
import { FormModal } from '@/components/modals/FormModal';
import { useRecordPayment } from '@/hooks/useBills';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Bill } from '@/services/api/bills';
import { getToday } from '@/utils/companyTime';
import { positiveAmountField } from '@/utils/formFields';
import { BillSummary } from './BillSummary';
import { TransferFields, transferShape } from './TransferFields';

const paymentSchema = z.object({ amountCents: positiveAmountField, ...transferShape });

interface RecordPaymentModalProps {
  bill: Bill;
  onClose: () => void;
}

export function RecordPaymentModal({ bill, onClose }: RecordPaymentModalProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({
    draftKey: `bill/${bill.id}/payment`,
    schema: paymentSchema,
    defaultValues: {
      amountCents: formatDecimal(bill.balanceCents),
      paidOn: getToday(),
      reference: '',
    },
    write: useRecordPayment(bill),
    successMessage: t('bills.paymentRecorded'),
    onSuccess: onClose,
  });
  return (
    <FormModal
      title={t('bills.recordPayment')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <BillSummary bill={bill} />
      <TextField
        control={form.control}
        name="amountCents"
        type="decimal"
        label={t('bills.amount')}
        isRequired
      />
      <TransferFields control={form.control} />
    </FormModal>
  );
}
