import { useState } from 'react';
import { MAX_NOTE_LENGTH } from '../../domain/board.js';
import { useBoardStore } from '../../store/board-store.js';
import { TextField } from '../forms/text-field.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { Icon } from '../shared/icon.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody, SheetFooter } from '../shared/sheet-content.jsx';
import { Touchable } from '../shared/touchable.jsx';

/** Saves on each keystroke, so closing the sheet by any means keeps the text. */
function NoteField() {
  const note = useBoardStore((state) => state.note);
  const updateBoard = useBoardStore((state) => state.updateBoard);
  return (
    <TextField
      label="Note for the team"
      variant="multiline"
      placeholder="5 × 1200 m, 90 s jog. Drink after every rep."
      autoFocus
      maxLength={MAX_NOTE_LENGTH}
      hint={`${note.length} / ${MAX_NOTE_LENGTH}`}
      value={note}
      onChangeText={(text) => updateBoard({ note: text })}
    />
  );
}

export function BoardNote() {
  const note = useBoardStore((state) => state.note.trim());
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);

  return (
    <>
      <Touchable
        label={note ? `Edit note: ${note}` : 'Add a note'}
        className="flex-row items-center gap-2 rounded-[12px] bg-tint px-3 py-1.5"
        onPress={() => setIsEditing(true)}
      >
        <Icon name="note-edit-outline" tone="accent" />
        <AppText
          variant="paragraph"
          tone={note ? 'text' : 'accent'}
          numberOfLines={3}
          className="flex-1"
        >
          {note || 'Add a note'}
        </AppText>
      </Touchable>
      {isEditing && (
        <Sheet title="Board note" onClose={closeEditor}>
          <SheetBody>
            <NoteField />
          </SheetBody>
          <SheetFooter>
            <Button label="Done" onPress={closeEditor} />
          </SheetFooter>
        </Sheet>
      )}
    </>
  );
}
