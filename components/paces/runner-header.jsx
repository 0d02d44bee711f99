import { useState } from 'react';
import { View } from 'react-native';
import { PR_DISTANCES } from '../../domain/distances.js';
import { formatDuration } from '../../domain/duration.js';
import { formatPr } from '../../domain/pr.js';
import { capitalizeFirst, joinDetails } from '../../domain/text.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { AppText } from '../shared/app-text.jsx';
import { Avatar } from '../shared/avatar.jsx';
import { Icon } from '../shared/icon.jsx';
import { TextColumn } from '../shared/text-column.jsx';
import { Touchable } from '../shared/touchable.jsx';
import { PrSheet } from './pr-sheet.jsx';
import { RunnerSwitcherSheet } from './runner-switcher-sheet.jsx';

function formatSubtitle(athlete, defaultAthleteId) {
  if (!athlete) return 'Your own paces';
  const defaultLabel = athlete.id === defaultAthleteId ? 'default athlete' : '';
  return athlete.group
    ? joinDetails(athlete.group, defaultLabel)
    : capitalizeFirst(defaultLabel || 'no group');
}

/** The athlete switcher and the PR that the paces come from. Without `athlete`, the user's own. */
export function RunnerHeader({ athlete, pr }) {
  const defaultAthleteId = useSettingsStore((state) => state.defaultAthleteId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const name = athlete?.name ?? 'You';

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <TextColumn>
        <Touchable
          label={`${name}, switch athlete`}
          className="flex-row items-center gap-2.5"
          onPress={() => setOpenSheet('switcher')}
        >
          <Avatar name={athlete?.name} />
          <View className="flex-1">
            <View className="flex-row items-center">
              <AppText variant="title" numberOfLines={2} className="shrink">
                {name}
              </AppText>
              <Icon name="chevron-down" size={18} />
            </View>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {formatSubtitle(athlete, defaultAthleteId)}
            </AppText>
          </View>
        </Touchable>
      </TextColumn>
      <Touchable
        label={`Edit PR, ${formatPr(pr)}`}
        className="max-w-full flex-row flex-wrap items-center gap-x-1.5 rounded-[22px] border border-border bg-card py-2 pl-3 pr-2.5"
        onPress={() => setOpenSheet('pr')}
      >
        <AppText variant="control">{PR_DISTANCES[pr.prDistance].label}</AppText>
        <AppText variant="title">{formatDuration(pr.prSeconds)}</AppText>
        <Icon name="pencil-outline" size={16} />
      </Touchable>
      {openSheet === 'switcher' && (
        <RunnerSwitcherSheet athleteId={athlete?.id ?? null} onClose={closeSheet} />
      )}
      {openSheet === 'pr' && <PrSheet athlete={athlete} pr={pr} onClose={closeSheet} />}
    </View>
  );
}
