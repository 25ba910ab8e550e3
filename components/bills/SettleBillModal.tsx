import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormModal } from '@/components/modals/FormModal';
import { Notice } from '@/components/ui/Notice';
import { useSettleBill } from '@/hooks/useBills';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { Bill } from '@/services/api/bills';
import { getToday } from '@/utils/companyTime';
import { BillSummary } from './BillSummary';
import { TransferFields, transferShape } from './TransferFields';

const settlementSchema = z.object(transferShape);

interface SettleBillModalProps {
  bill: Bill;
  onClose: () => void;
}

export function SettleBillModal({ bill, onClose }: SettleBillModalProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm({
    draftKey: `bill/${bill.id}/settle`,
    schema: settlementSchema,
    defaultValues: { paidOn: getToday(), reference: '' },
    write: useSettleBill(bill),
    successMessage: t('bills.settled'),
    onSuccess: onClose,
  });
  return (
    <FormModal
      title={t('bills.settle')}
      form={form}
      submitLabel={t('common.confirm')}
      onClose={onClose}
    >
      <BillSummary bill={bill} />
      <Notice message={t('bills.settleEffect', { balanceCents: bill.balanceCents })} />
      <TransferFields control={form.control} />
    </FormModal>
  );
}
