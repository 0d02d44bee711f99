import { View } from 'react-native';
import { formatAthleteDetails, MAX_NAME_LENGTH } from '../../domain/athlete.js';
import { formatPr } from '../../domain/pr.js';
import { joinDetails } from '../../domain/text.js';
import { CheckIcon } from '../forms/check-icon.jsx';
import { Badge } from '../shared/badge.jsx';
import { Button } from '../shared/button.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';

export const CHANGE_STYLES = {
  added: { label: 'Added', tone: 'accent' },
  updated: { label: 'Updated', tone: 'cold' },
  unchanged: { label: 'Unchanged', tone: 'muted' },
  removed: { label: 'Removed', tone: 'danger' },
};

function formatLineTitle({ line, athlete }) {
  return joinDetails(`Line ${line}`, athlete.name.slice(0, MAX_NAME_LENGTH));
}

function formatUpdate({ athlete, previous }) {
  const previousName = previous.name !== athlete.name && previous.name;
  return `${formatAthleteDetails(athlete)}\nWas ${joinDetails(previousName, formatAthleteDetails(previous))}`;
}

function ResolvedRow({ change }) {
  const subtitle =
    change.type === 'updated' ? formatUpdate(change) : formatAthleteDetails(change.athlete);
  return (
    <ListRow
      title={change.athlete.name}
      subtitle={subtitle}
      trailing={<Badge {...CHANGE_STYLES[change.type]} />}
    />
  );
}

function UnresolvedRow({ change, onOpen, onDecide }) {
  const { line, type, athlete, message } = change;
  const { icon, tone, actionLabel, subtitle } =
    type === 'error'
      ? { icon: 'alert-circle-outline', tone: 'danger', actionLabel: 'Fix', subtitle: message }
      : {
          icon: 'account-question-outline',
          tone: 'warm',
          actionLabel: 'Choose',
          subtitle: formatAthleteDetails(athlete),
        };

  return (
    <View className="pb-2.5">
      <ListRow
        title={formatLineTitle(change)}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={tone} />}
      />
      <View className="flex-row flex-wrap gap-2 pl-16">
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} line ${line}`}
          size="small"
          variant="accent"
          className="min-w-20"
          onPress={() => onOpen(change)}
        />
        <Button
          label="Skip"
          accessibilityLabel={`Skip line ${line}`}
          size="small"
          variant="secondary"
          className="min-w-20"
          onPress={() => onDecide(line, { isSkipped: true })}
        />
      </View>
    </View>
  );
}

function SlowerRow({ change, onDecide }) {
  const { line, previous, slowerPr, acceptsSlowerPr } = change;
  const outcome = acceptsSlowerPr
    ? 'The slower time replaces it.'
    : 'Check to use the slower time.';
  return (
    <ListRow
      role="checkbox"
      aria-checked={acceptsSlowerPr}
      title={previous.name}
      subtitle={`${formatPr(slowerPr)} is slower than ${formatPr(previous)}.\n${outcome}`}
      trailing={<CheckIcon isChecked={acceptsSlowerPr} />}
      onPress={() => onDecide(line, { acceptsSlowerPr: !acceptsSlowerPr })}
    />
  );
}

function SkippedRow({ change, onDecide }) {
  const restoreRow = () => onDecide(change.line, { isSkipped: false });
  return (
    <ListRow
      title={formatLineTitle(change)}
      subtitle="Skipped"
      tone="muted"
      trailing={
        <Button
          label="Restore"
          accessibilityLabel={`Restore line ${change.line}`}
          size="small"
          variant="text"
          onPress={restoreRow}
        />
      }
    />
  );
}

function ExcludedRow({ change }) {
  return <ListRow title={formatLineTitle(change)} subtitle="Not on your roster" tone="muted" />;
}

const ROW_COMPONENTS = {
  error: UnresolvedRow,
  choice: UnresolvedRow,
  slower: SlowerRow,
  skipped: SkippedRow,
  excluded: ExcludedRow,
};

export function ChangeRow(props) {
  const Row = ROW_COMPONENTS[props.change.type] ?? ResolvedRow;
  return <Row {...props} />;
}
