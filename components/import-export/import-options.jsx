import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../providers/services-provider.jsx';
import { showErrorToast } from '../../services/toast.js';
import { useImportStore } from '../../store/import-store.js';
import { TextField } from '../forms/text-field.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Card } from '../shared/card.jsx';

const EXAMPLE_TABLE = 'Name, Group, 5K PR\nAda Moss, Varsity, 18:20\nBo Tran, JV, 21:05';

export function ImportOptions() {
  const { clipboard, files } = useDevice();
  const setSource = useImportStore((state) => state.setSource);
  const [text, setText] = useState('');

  function openPreview(source) {
    Keyboard.dismiss();
    setSource(source);
    router.push('/import-preview');
  }

  async function pasteCells() {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') showErrorToast('Copy the cells in your spreadsheet first.');
    else openPreview({ text: clipboardText });
  }

  async function chooseFile() {
    try {
      const fileUri = await files.pickFile();
      if (fileUri) openPreview({ fileUri });
    } catch {
      showErrorToast('Couldn’t open that file.');
    }
  }

  return (
    <Card icon="tray-arrow-down" title="Import athletes">
      <TextField
        label="Spreadsheet cells"
        isLabelHidden
        variant="multiline"
        placeholder={EXAMPLE_TABLE}
        hint="Paste a roster or race results, or choose a CSV, TSV or Dewsplit roster file. You see every change first."
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <ButtonRow>
        <Button
          label="Choose file"
          icon="folder-open-outline"
          variant="secondary"
          onPress={chooseFile}
        />
        {text.trim() === '' ? (
          <Button label="Paste cells" icon="content-paste" onPress={pasteCells} />
        ) : (
          <Button label="Preview" icon="arrow-right" onPress={() => openPreview({ text })} />
        )}
      </ButtonRow>
    </Card>
  );
}
