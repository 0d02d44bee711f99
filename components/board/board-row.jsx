import { memo } from 'react';
import { View } from 'react-native';
import { formatBoardCells } from '../../domain/board.js';
import { formatRepDistance } from '../../domain/distances.js';
import { describePaceRange } from '../../domain/pace-format.js';
import { AppText } from '../shared/app-text.jsx';
import { TextColumn } from '../shared/text-column.jsx';

function PackHeading({ packNumber, repDistanceM }) {
  return (
    <View className="flex-row justify-between border-b border-border bg-raised px-3.5 py-1.5">
      <AppText variant="overline" tone="muted" headingLevel={2}>
        Pack {packNumber}
      </AppText>
      <AppText variant="overline" tone="muted">
        {repDistanceM ? formatRepDistance(repDistanceM) : 'Pace'}
      </AppText>
    </View>
  );
}

export const BoardRow = memo(function BoardRow({ row, hasPacks, repDistanceM, unit, isMuted }) {
  const { athlete, band } = row;
  const { value, detail } = formatBoardCells(band, repDistanceM, unit);
  const target = repDistanceM
    ? `${value.replace('–', ' to ')} for ${formatRepDistance(repDistanceM)}, `
    : '';

  return (
    <>
      {hasPacks && row.isPackLeader && (
        <PackHeading packNumber={row.packNumber} repDistanceM={repDistanceM} />
      )}
      <View
        accessible
        role="group"
        aria-label={`${athlete.name}, ${target}${describePaceRange(band, unit)}`}
        className="flex-row flex-wrap items-center gap-x-2 px-3.5 py-1.5"
      >
        <TextColumn>
          <AppText variant="bodyStrong">{athlete.name}</AppText>
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        </TextColumn>
        <AppText variant="title" tone={isMuted ? 'muted' : 'text'}>
          {value}
        </AppText>
      </View>
    </>
  );
});
