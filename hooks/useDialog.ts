import { router, useLocalSearchParams } from 'expo-router';

interface DialogState<Name> {
  dialogName: Name | undefined;
  openDialog: (name: Name) => void;
  closeDialog: () => void;
}

/** Keeps the screen's open dialog in its route, so that a dialog with a draft can be reopened. */
export function useDialog<Name extends string>(): DialogState<Name> {
  const { dialog } = useLocalSearchParams<{ dialog?: string }>();
  return {
    dialogName: dialog as Name | undefined,
    openDialog: (name) => router.setParams({ dialog: name }),
    closeDialog: () => router.setParams({ dialog: undefined }),
  };
}
