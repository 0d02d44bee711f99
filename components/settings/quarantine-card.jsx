import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useShareFile } from '../../hooks/use-share-file.js';
import { listQuarantinedEntries } from '../../store/persistence/quarantine.js';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { Card } from '../shared/card.jsx';

/** Exports the stored records that could not be read. Renders nothing if there are none. */
export function QuarantineCard() {
  const shareFile = useShareFile();
  const { data: entries = [] } = useQuery({
    queryKey: ['quarantine'],
    queryFn: listQuarantinedEntries,
    enabled: useIsFocused(),
  });
  if (entries.length === 0) return null;

  function exportEntries() {
    const content = JSON.stringify(Object.fromEntries(entries), null, 2);
    shareFile({ name: 'dewsplit-unreadable-data.json', mimeType: 'application/json', content });
  }

  return (
    <Card icon="file-alert-outline" title="Unreadable data">
      <AppText variant="paragraph" tone="muted">
        Dewsplit couldn’t read part of what was saved on this phone, and kept an exact copy of it.
      </AppText>
      <Button
        label="Export the copy"
        icon="export-variant"
        variant="secondary"
        onPress={exportEntries}
      />
    </Card>
  );
}
