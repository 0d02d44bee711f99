import { useState } from 'react';
import { UnitControls } from '../settings/setting-controls.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody } from '../shared/sheet-content.jsx';

export function UnitsButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Units" icon="tune-variant" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Units" onClose={() => setIsOpen(false)}>
          <SheetBody>
            <UnitControls />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
