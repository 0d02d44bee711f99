import { screen } from '@testing-library/react-native';
import * as runnerCard from '../../components/stopwatch/runner-card.jsx';
import { buildConditions, TEAM } from '../../test/support/fixtures.mjs';
import {
  advanceTime,
  launchApp,
  listLabels,
  listRowNames,
  pressButton,
  pressControl,
  selectOption,
} from '../../test/support/render-app.jsx';

const START_MS = Date.parse('2026-07-14T16:00');
const FINISH_BUTTON = /^Finish (?!pack)/;
let device;

async function pressAt(elapsedSeconds, buttonName) {
  jest.setSystemTime(START_MS + elapsedSeconds * 1000);
  await pressButton(buttonName);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS });
  ({ device } = await launchApp({
    url: '/board',
    storedState: {
      roster: { athletes: TEAM },
      conditions: { conditions: buildConditions(84, 68) },
      board: { repDistanceM: 1200 },
    },
  }));
  await pressButton('Time workout');
});

test('one tap records a runner’s rep with its verdict', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(265, 'Finish Eli Navarro');
  expect(
    screen.getByLabelText('Eli Navarro, target 4:30–4:38, 4:25.0, hot, 5.3 s fast'),
  ).toBeVisible();
});

test('a start and a finish each play a haptic', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(265, 'Finish Eli Navarro');
  expect(device.haptics.playImpact).toHaveBeenCalledTimes(2);
});

test('"Finish pack" records only the runners still on the rep', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(272, 'Finish Eli Navarro');
  await pressAt(276, 'Finish pack');
  expect(listRowNames(/4:36\.0/)).toEqual(['Jonah Reyes', 'Theo Lindqvist']);
});

test('a double tap on "Start" records no rep', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(0.2, 'Finish pack');
  expect(listLabels(FINISH_BUTTON)).toHaveLength(3);
});

test('a double tap on "Finish pack" starts no rep', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(276, 'Finish pack');
  await pressAt(276.2, 'Start rep 2');
  expect(listLabels(FINISH_BUTTON)).toEqual([]);
});

test('a workout left open overnight can only be ended', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(276, 'Finish pack');
  await pressButton('Back');
  await pressAt(86_400, 'Resume timing');
  expect(listLabels(/^(Start rep|End and save)/)).toEqual(['End and save']);
});

test('undo returns a runner to the running rep', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(200, 'Finish Eli Navarro');
  await pressButton('Undo');
  await pressAt(272, 'Finish Eli Navarro');
  expect(screen.getByLabelText(/^Eli Navarro, .* 4:32\.0, hit$/)).toBeVisible();
});

test('each pack has its own rep clock and rest clock', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(276, 'Finish pack');
  await selectOption('Pack 2');
  await pressAt(280, 'Start rep 1');
  jest.setSystemTime(START_MS + 300_000);
  await advanceTime(500);
  expect(listLabels(/^Pack \d/)).toEqual(['Pack 1 · rest 0:24', 'Pack 2 · 0:20', 'Pack 3']);
});

test('a running rep survives a relaunch', async () => {
  await pressAt(0, 'Start rep 1');
  await launchApp({ url: '/board' });
  await pressButton('Resume timing');
  await pressAt(272, 'Finish Eli Navarro');
  expect(screen.getByLabelText(/^Eli Navarro, .* 4:32\.0, hit$/)).toBeVisible();
});

test('an absent athlete is left out', async () => {
  await pressButton('Edit attendance and packs');
  await pressControl('checkbox', 'Jonah Reyes');
  await pressButton('Done');
  await pressAt(0, 'Start rep 1');
  expect(listLabels(FINISH_BUTTON)).toEqual(['Finish Eli Navarro', 'Finish Theo Lindqvist']);
});

test('a moved athlete starts with their new pack', async () => {
  await pressButton('Edit attendance and packs');
  await pressButton('Move Maya Okafor to a faster pack');
  await pressButton('Done');
  await pressAt(0, 'Start rep 1');
  expect(listLabels(FINISH_BUTTON)).toContain('Finish Maya Okafor');
});

test('the screen stays awake until the stopwatch closes', async () => {
  expect(device.wakeLock.acquireLock).toHaveBeenCalledTimes(1);
  await pressButton('Back');
  expect(device.wakeLock.releaseLock).toHaveBeenCalledTimes(1);
});

test('the ticking clock re-renders no athlete row', async () => {
  const renderRow = jest.spyOn(runnerCard, 'RunnerCard');
  await pressAt(0, 'Start rep 1');
  expect(renderRow).toHaveBeenCalled();

  renderRow.mockClear();
  await advanceTime(2500);
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:02\./);
  expect(renderRow).not.toHaveBeenCalled();
});

test('ending saves one session for each athlete who finished a rep', async () => {
  await pressAt(0, 'Start rep 1');
  await pressAt(272, 'Finish Eli Navarro');
  await pressAt(276, 'Finish Jonah Reyes');
  await pressButton('End and save');
  await pressButton('Save 2 sessions, Leaves out 1 unfinished rep');
  await pressButton('History');
  expect(listRowNames(/1 × 1200 m/)).toEqual(['Jonah Reyes', 'Eli Navarro']);
});
