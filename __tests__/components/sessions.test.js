import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildConditions, buildSavedSession, ELI, MAYA } from '../../test/support/fixtures.mjs';
import {
  fillField,
  launchApp,
  listLabels,
  listRowNames,
  pressButton,
  selectOption,
} from '../../test/support/render-app.jsx';
import { buildSessionPages } from '../../test/support/stored-state.mjs';

const REP_ROW = /^Rep \d+, /;
const SESSION_ROW = / hit$/;

async function addReps(...texts) {
  for (const text of texts) {
    await fillField(/^Rep \d+$/, text);
    await pressButton('Add rep');
  }
}

describe('400 m reps against a band of 5:40–5:50 per mile', () => {
  beforeEach(async () => {
    await launchApp({
      storedState: {
        roster: { athletes: [{ ...MAYA, prSeconds: 981 }] },
        settings: { defaultAthleteId: MAYA.id },
      },
    });
    await pressButton('Log session');
    await pressButton(/^Zone:/);
    await selectOption('LT2');
    await pressButton(/^Distance:/);
    await selectOption('400 m');
  });

  test('83, 86 and 90 s are hot, hit and cold', async () => {
    await addReps('83', '86', '90');

    expect(screen.getByText('5:40–5:50 /mi')).toBeVisible();
    expect(listLabels(REP_ROW)).toEqual([
      'Rep 1, 1:23.0, hot, 1.5 s fast',
      'Rep 2, 1:26.0, hit',
      'Rep 3, 1:30.0, cold, 3.0 s slow',
    ]);
  });

  test('the field shows its reading before the rep is added', async () => {
    await fillField('Rep 1', '85,4');
    expect(screen.getByText('Reads as 1:25.4 · hit')).toBeVisible();
  });

  test('an invalid time adds no rep', async () => {
    await addReps('1:75');

    expect(screen.getByText('Enter a time like 83.4 or 1:23.4.')).toBeVisible();
    expect(listLabels(REP_ROW)).toEqual([]);
  });

  test('a rep can be edited', async () => {
    await addReps('83');
    await pressButton(REP_ROW);
    await fillField('Time', '86');
    await pressButton('Update rep');
    expect(listLabels(REP_ROW)).toEqual(['Rep 1, 1:26.0, hit']);
  });

  test('a rep can be removed', async () => {
    await addReps('83', '86');
    await pressButton(/^Rep 1, /);
    await pressButton('Remove rep');
    expect(listLabels(REP_ROW)).toEqual(['Rep 1, 1:26.0, hit']);
  });

  test('a draft survives a relaunch with its original band', async () => {
    await addReps('86');
    await launchApp({
      url: '/log',
      storedState: { conditions: { conditions: buildConditions(95, 75) } },
    });
    expect(listLabels(REP_ROW)).toEqual(['Rep 1, 1:26.0, hit']);
  });

  test('saving does not drop a typed rep', async () => {
    await addReps('86');
    await fillField('Rep 2', '85');
    await pressButton('Save session');
    expect(screen.getByText('Add this rep or clear it before you save.')).toBeVisible();
  });

  test('a failed save keeps the draft', async () => {
    await addReps('86');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save session');

    expect(screen.getByText('Couldn’t save. Your reps are still here.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: REP_ROW })).toBeVisible();
  });

  test('a saved session outlasts its athlete', async () => {
    await addReps('83', '86');
    await pressButton('Save session');
    await launchApp({ url: '/history', storedState: { roster: { athletes: [] } } });
    expect(screen.getByLabelText(/^Maya Okafor, LT2 · 2 × 400 m .* 1 of 2 hit$/)).toBeVisible();
  });
});

test('without a PR, Log Session leads to the PR form', async () => {
  await launchApp({ url: '/log' });
  await pressButton('Enter your PR');
  expect(screen.getByLabelText('Your PR')).toBeVisible();
});

describe('history', () => {
  beforeEach(() => {
    const sessions = [
      buildSavedSession(0),
      buildSavedSession(1, { athleteId: ELI.id, athleteName: ELI.name }),
    ];
    return launchApp({
      url: '/history',
      storedState: { roster: { athletes: [MAYA, ELI] }, ...buildSessionPages(sessions) },
    });
  });

  test('sessions are listed newest first', () => {
    expect(listRowNames(SESSION_ROW)).toEqual([ELI.name, MAYA.name]);
  });

  test('the list filters by athlete', async () => {
    await pressButton('Athlete: Everyone');
    await selectOption(MAYA.name);
    expect(listRowNames(SESSION_ROW)).toEqual([MAYA.name]);
  });

  test('a deleted session leaves the list', async () => {
    await pressButton(/^Eli Navarro, /);
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(listRowNames(SESSION_ROW)).toEqual([MAYA.name]);
  });
});
