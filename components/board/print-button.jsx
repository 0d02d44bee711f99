import { useState } from 'react';
import { buildBoardHtml } from '../../domain/board-html.js';
import { useDevice } from '../../providers/services-provider.jsx';
import { showErrorToast } from '../../services/toast.js';
import { ActionSheet } from '../shared/action-sheet.jsx';
import { IconButton } from '../shared/icon-button.jsx';

/** Prints the board card that `buildCard` returns, or saves it as a PDF. */
export function PrintButton({ disabled, buildCard }) {
  const { printing, sharing } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  async function printBoard() {
    try {
      await printing.printHtml(buildBoardHtml(buildCard()));
    } catch {
      showErrorToast('Couldn’t print. Try Save as PDF.');
    }
  }

  async function savePdf() {
    try {
      const html = buildBoardHtml(buildCard());
      await sharing.shareFile(await printing.writePdfFile({ name: 'dewsplit-board.pdf', html }));
    } catch {
      showErrorToast('Couldn’t make the PDF. Try again.');
    }
  }

  const actions = [
    {
      label: 'Print',
      description: 'With empty boxes for rep times',
      icon: 'printer-outline',
      onPress: printBoard,
    },
    {
      label: 'Save as PDF',
      description: 'To send or print later',
      icon: 'file-pdf-box',
      onPress: savePdf,
    },
  ];

  return (
    <>
      <IconButton
        label="Print board"
        icon="printer-outline"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title="Print the board" actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
