import type { TriggerType } from '@focus/domain';

import { RowGroup } from '../../ui/panel';
import { IconTile, LinkRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TRIGGER_KINDS, TRIGGER_TYPES } from './trigger-kinds';

export function TriggerTypeSheet({
  onChoose,
  onClose,
}: {
  onChoose: (type: TriggerType) => void;
  onClose: () => void;
}) {
  function choose(type: TriggerType) {
    onClose();
    onChoose(type);
  }

  return (
    <Sheet title="Nudge me when?" onClose={onClose}>
      <RowGroup>
        {TRIGGER_TYPES.map((type) => (
          <LinkRow
            key={type}
            title={TRIGGER_KINDS[type].name}
            subtitle={TRIGGER_KINDS[type].rule}
            leading={<IconTile glyph={TRIGGER_KINDS[type].icon} />}
            onPress={() => choose(type)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
