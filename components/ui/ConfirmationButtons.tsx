import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Columns } from './Columns';

interface ConfirmationButtonsProps {
  onCancel: () => void;
  isBusy?: boolean;
  /** The button that confirms. */
  children: ReactNode;
}

/** Cancel, and beside it the button that confirms an action. */
export function ConfirmationButtons({
  onCancel,
  isBusy,
  children,
}: ConfirmationButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns minColumnWidth={90}>
      <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} disabled={isBusy} />
      {children}
    </Columns>
  );
}
