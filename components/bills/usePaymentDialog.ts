import { router, useLocalSearchParams } from 'expo-router';
import { useDialog } from '@/hooks/useDialog';

type PaymentDialogName = 'payment' | 'settle';

interface PaymentDialogState {
  /** The open dialog and the bill that it pays. */
  target: { dialogName: PaymentDialogName; billId: string } | undefined;
  openDialog: (dialogName: PaymentDialogName, billId: string) => void;
  closeDialog: () => void;
}

/** Like `useDialog`, with the bill's ID in the route too, because a list shows many bills. */
export function usePaymentDialog(): PaymentDialogState {
  const { dialogName, closeDialog } = useDialog();
  const { billId } = useLocalSearchParams<{ billId?: string }>();
  const isPaymentDialog = dialogName === 'payment' || dialogName === 'settle';
  return {
    target: isPaymentDialog && billId ? { dialogName, billId } : undefined,
    openDialog: (dialog, id) => router.setParams({ dialog, billId: id }),
    closeDialog,
  };
}
