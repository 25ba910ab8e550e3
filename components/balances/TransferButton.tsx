import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillKind } from '@domain/enums';
import { WriteButton } from '@/components/shared/WriteButton';
import type { PickedRecord } from '@/utils/formFields';
import { BalancePicker } from './BalancePicker';
import { openTransfer } from './counterpartyLinks';

/** Asks for the client or partner of `kind` first. There is only one operating company. */
export function TransferButton({ kind }: { kind: BillKind }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  function selectCounterparty(record: PickedRecord | null): void {
    setIsPicking(false);
    openTransfer(kind, record?.id);
  }

  return (
    <>
      <WriteButton
        label={t('balances.transfer.action')}
        onPress={() => (kind === 'payable' ? openTransfer(kind) : setIsPicking(true))}
      />
      {isPicking && (
        <BalancePicker
          kind={kind}
          title={t('balances.chooseCounterparty')}
          onSelect={selectCounterparty}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
