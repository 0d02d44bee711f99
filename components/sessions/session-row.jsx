import { memo } from 'react';
import { formatRepSummary, formatRunnerName } from '../../domain/session-format.js';
import { Avatar } from '../shared/avatar.jsx';
import { Badge } from '../shared/badge.jsx';
import { ListRow } from '../shared/list-row.jsx';

export const SessionRow = memo(function SessionRow({ session, subtitle, onPress }) {
  const name = formatRunnerName(session);
  const { hits, misses } = formatRepSummary([session]);
  return (
    <ListRow
      label={`${name}, ${subtitle}, ${hits} hit`}
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={session.athleteName} />}
      trailing={<Badge label={`${hits} hit`} tone={misses ? 'muted' : 'accent'} />}
      onPress={onPress && (() => onPress(session))}
    />
  );
});
