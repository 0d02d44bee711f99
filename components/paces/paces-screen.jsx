import { router } from 'expo-router';
import { buildPacesCard } from '../../domain/cards.js';
import { isReferenceOnly } from '../../domain/heat.js';
import { useDisplayContext } from '../../hooks/use-display-context.js';
import { usePacesStore } from '../../store/paces-store.js';
import { useAthlete } from '../../store/roster-store.js';
import { useSessionDraftStore } from '../../store/session-draft-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { FirstRunScreen } from './first-run-screen.jsx';
import { PaceTables } from './pace-tables.jsx';
import { RunnerHeader } from './runner-header.jsx';
import { TrialPrNotice } from './trial-pr-notice.jsx';

export function PacesScreen() {
  const display = useDisplayContext();
  const athlete = useAthlete(usePacesStore((state) => state.shownAthleteId));
  const selfPr = usePacesStore((state) => state.selfPr);
  const trialPr = usePacesStore((state) => state.trialPr);
  const repBand = usePacesStore((state) => state.repBand);
  const pr = athlete ? (trialPr ?? athlete) : selfPr;
  if (!pr) return <FirstRunScreen />;

  const { prDistance, prSeconds } = pr;
  const saveAsAthlete = () =>
    router.push({ pathname: '/athlete', params: { prDistance, prSeconds } });
  const sharePaces = () =>
    openSharePreview(buildPacesCard({ name: athlete?.name, pr, repBand }, display));

  function logSession() {
    const { draft, updateWorkout } = useSessionDraftStore.getState();
    if (!draft) updateWorkout({ repBand });
    router.navigate('/log');
  }

  return (
    <Screen
      leading={<MenuButton />}
      actions={
        <IconButton label="Save as athlete" icon="account-plus-outline" onPress={saveAsAthlete} />
      }
      footer={
        <ButtonRow>
          <Button
            label="Share paces"
            icon="share-variant-outline"
            variant="secondary"
            onPress={sharePaces}
          />
          <Button
            label="Log session"
            icon="timer-outline"
            variant={isReferenceOnly(display.conditions) ? 'secondary' : 'primary'}
            onPress={logSession}
          />
        </ButtonRow>
      }
    >
      <ScreenBody>
        <RunnerHeader athlete={athlete} pr={pr} />
        {athlete && trialPr && <TrialPrNotice athlete={athlete} trialPr={trialPr} />}
        <PaceTables pr={pr} />
      </ScreenBody>
    </Screen>
  );
}
