import { useState, type ComponentProps, type ReactNode } from 'react';
import type { BillKind } from '@domain/enums';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { PartnerPicker } from '@/components/partners/PartnerPicker';
import { Button } from '@/components/ui/Button';
import type { PickedRecord } from '@/utils/formFields';

interface CounterpartyButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  kind: BillKind;
  onPick: (counterpartyId?: string) => void;
}

/** Asks for the client or partner of `kind`. There is only one operating company to pick. */
export function CounterpartyButton({
  kind,
  onPick,
  ...buttonProps
}: CounterpartyButtonProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const Picker = kind === 'receivable' ? ClientPicker : PartnerPicker;

  function selectRecord(record: PickedRecord | null): void {
    setIsPicking(false);
    onPick(record?.id);
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={() => (kind === 'payable' ? onPick() : setIsPicking(true))}
      />
      {isPicking && (
        <Picker
          title={buttonProps.label}
          selectedId={undefined}
          isOptional={false}
          onSelect={selectRecord}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
