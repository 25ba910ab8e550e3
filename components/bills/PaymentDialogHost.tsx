import type { ReactNode } from 'react';
import { useBill } from '@/hooks/useBills';
import type { Bill } from '@/services/api/bills';
import { RecordPaymentModal } from './RecordPaymentModal';
import { SettleBillModal } from './SettleBillModal';
import { usePaymentDialog } from './usePaymentDialog';

const MODALS = { payment: RecordPaymentModal, settle: SettleBillModal };

interface PaymentDialogProps {
  dialogName: keyof typeof MODALS;
  billId: string;
  bills: Bill[] | undefined;
  onClose: () => void;
}

/**
 * Stays mounted when its bill enters or leaves `bills`: iOS does not present a modal while another
 * one is being dismissed.
 */
function PaymentDialog({ dialogName, billId, bills, onClose }: PaymentDialogProps): ReactNode {
  // The bill of a restored draft, or one that another user changed, may be outside the list.
  const { data: fetchedBill } = useBill(billId);
  const bill = bills?.find(({ id }) => id === billId) ?? fetchedBill;
  const PaymentModal = MODALS[dialogName];
  return bill && <PaymentModal bill={bill} onClose={onClose} />;
}

/** Shows the dialog that `PaymentButtons` opened for one of a list's `bills`. */
export function PaymentDialogHost({ bills }: { bills: Bill[] | undefined }): ReactNode {
  const { target, closeDialog } = usePaymentDialog();
  return target && <PaymentDialog {...target} bills={bills} onClose={closeDialog} />;
}
