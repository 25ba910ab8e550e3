import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillKind } from '@domain/enums';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { PartnerPicker } from '@/components/partners/PartnerPicker';
import { ToolbarButton } from '@/components/ui/ToolbarButton';
import type { PickedRecord } from '@/utils/formFields';
import { openStatement } from './counterpartyLinks';

interface StatementButtonProps {
  kind: BillKind;
  month: string;
}

/** Asks for the client or partner of `kind` first. There is only one operating company. */
export function StatementButton({ kind, month }: StatementButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const Picker = kind === 'receivable' ? ClientPicker : PartnerPicker;

  function selectCounterparty(record: PickedRecord | null): void {
    setIsPicking(false);
    openStatement(month, kind, record?.id);
  }

  return (
    <>
      <ToolbarButton
        icon="document-text-outline"
        label={t('statements.statement')}
        onPress={() => (kind === 'payable' ? openStatement(month, kind) : setIsPicking(true))}
      />
      {isPicking && (
        <Picker
          title={t('balances.chooseCounterparty')}
          onSelect={selectCounterparty}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
