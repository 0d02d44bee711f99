import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { formatRosterCsv, formatSessionsCsv } from '../../domain/csv-export.js';
import { buildRosterFile } from '../../domain/roster-file.js';
import { useShareFile } from '../../hooks/use-share-file.js';
import { showErrorToast } from '../../services/toast.js';
import { useRosterStore } from '../../store/roster-store.js';
import { listSessions } from '../../store/session-log.js';
import { Spinner } from '../feedback/spinner.jsx';
import { RowGroup } from '../shared/card.jsx';
import { Icon } from '../shared/icon.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

function buildFile(subject, extension, content) {
  const name = `dewsplit-${subject}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`;
  return { name, mimeType: MIME_TYPES[extension], content };
}

function ExportRow({ icon, isLoading, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      trailing={isLoading ? <Spinner /> : <Icon name="export-variant" />}
      {...rowProps}
    />
  );
}

export function ExportOptions() {
  const athletes = useRosterStore((state) => state.athletes);
  const shareFile = useShareFile();
  const sessionsMutation = useMutation({
    async mutationFn() {
      const { sessions } = await listSessions();
      if (sessions.length === 0) showErrorToast('No sessions to export yet.');
      else await shareFile(buildFile('sessions', 'csv', formatSessionsCsv(sessions)));
    },
    onError: () => showErrorToast('Couldn’t read the sessions.'),
  });

  function exportRosterFile() {
    shareFile(
      buildFile('roster', 'json', JSON.stringify(buildRosterFile(athletes, new Date()), null, 2)),
    );
  }

  return (
    <RowGroup>
      <ExportRow
        icon="file-account-outline"
        title="Roster file"
        subtitle="A backup, or for another coach’s Dewsplit"
        disabled={athletes.length === 0}
        onPress={exportRosterFile}
      />
      <ExportRow
        icon="table"
        title="Roster as CSV"
        subtitle="Names, groups and PRs for a spreadsheet"
        disabled={athletes.length === 0}
        onPress={() => shareFile(buildFile('roster', 'csv', formatRosterCsv(athletes)))}
      />
      <ExportRow
        icon="history"
        title="Sessions as CSV"
        subtitle="Every rep, with its target and verdict"
        isLoading={sessionsMutation.isPending}
        disabled={sessionsMutation.isPending}
        onPress={sessionsMutation.mutate}
      />
    </RowGroup>
  );
}
