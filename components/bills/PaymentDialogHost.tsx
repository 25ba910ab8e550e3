import type { ReactNode } from 'react';
import { useBill } from '@/hooks/useBills';
import type { Bill } from '@/services/api/bills';
import { RecordPaymentModal } from './RecordPaymentModal';
import { SettleBillModal } from './SettleBillModal';
import { usePaymentDialog } from './usePaymentDialog';

interface BillLoaderProps {
  billId: string;
  renderBill: (bill: Bill) => ReactNode;
}

function BillLoader({ billId, renderBill }: BillLoaderProps): ReactNode {
  const { data: bill } = useBill(billId);
  return bill && renderBill(bill);
}

/** Shows the dialog that `PaymentButtons` opened for one of a list's `bills`. */
export function PaymentDialogHost({ bills }: { bills: Bill[] | undefined }): ReactNode {
  const { target, closeDialog } = usePaymentDialog();
  if (!target) return null;

  const renderDialog = (bill: Bill): ReactNode =>
    target.dialogName === 'payment' ? (
      <RecordPaymentModal bill={bill} onClose={closeDialog} />
    ) : (
      <SettleBillModal bill={bill} onClose={closeDialog} />
    );
  const listedBill = bills?.find(({ id }) => id === target.billId);
  // The bill of a restored draft, or one that another user changed, may be outside the list.
  return listedBill ? (
    renderDialog(listedBill)
  ) : (
    <BillLoader billId={target.billId} renderBill={renderDialog} />
  );
}
