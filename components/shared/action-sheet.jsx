import { RowGroup } from './card.jsx';
import { IconTile } from './icon-tile.jsx';
import { ListRow } from './list-row.jsx';
import { Sheet } from './sheet.jsx';
import { SheetBody } from './sheet-content.jsx';

/** A sheet of `actions`, each `{ label, icon, description?, isDestructive?, onPress }`. */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <RowGroup>
          {actions.map(({ label, icon, description, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              tone={isDestructive ? 'danger' : 'text'}
              leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
