import { View } from 'react-native';
import { formatPaceRange, formatSplitRange } from '../../domain/pace-format.js';
import { AppText } from '../shared/app-text.jsx';
import { TextColumn } from '../shared/text-column.jsx';

/** The visual part of a zone or race row. Its parent gives it a role and a one-sentence label. */
export function PaceRow({ title, detail, isDetailEmphasized, band, unit, barOpacity, isMuted }) {
  return (
    <View className="flex-row gap-3 px-3.5 py-1.5">
      <View
        className={`my-1.5 w-1 rounded-full ${isMuted ? 'bg-muted' : 'bg-primary'}`}
        style={{ opacity: barOpacity }}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1">
        <TextColumn basis="narrow">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText
            variant={isDetailEmphasized ? 'captionStrong' : 'caption'}
            tone={isDetailEmphasized && !isMuted ? 'accent' : 'muted'}
          >
            {detail}
          </AppText>
        </TextColumn>
        <View className="max-w-full items-end">
          <View className="max-w-full flex-row flex-wrap items-baseline justify-end gap-x-1">
            <AppText variant="figure" tone={isMuted ? 'muted' : 'text'}>
              {formatPaceRange(band, unit)}
            </AppText>
            <AppText variant="caption" tone="muted">
              /{unit}
            </AppText>
          </View>
          <AppText variant="caption" tone="muted">
            {formatSplitRange(band)}
          </AppText>
        </View>
      </View>
    </View>
  );
}
