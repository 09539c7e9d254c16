import { Icon, type Glyph } from './icon';
import { RowGroup } from './panel';
import { Row } from './row';
import { Sheet } from './sheet';
import { Touchable } from './touchable';

export interface MenuItem {
  label: string;
  icon: Glyph;
  onPress: () => unknown;
  destructive?: boolean;
  disabled?: boolean;
}

/** A short list of actions. It closes before the chosen one runs. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}) {
  function choose(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => {
          const color = item.destructive ? 'danger' : 'text';
          return (
            <Touchable key={item.label} disabled={item.disabled} onPress={() => choose(item)}>
              <Row
                title={item.label}
                color={color}
                leading={<Icon glyph={item.icon} color={color} />}
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
