import { screen } from '@testing-library/react-native';
import { buildConditions, ELI, MAYA, TEAM } from '../../test/support/fixtures.mjs';
import {
  fillField,
  launchApp,
  listLabels,
  listRowNames,
  openDrawerEntry,
  pressButton,
  readStoredState,
  selectOption,
} from '../../test/support/render-app.jsx';

const ZONE_ROW = /^[\w -]+(?<! race), .* per 400 meters/;

/** A 5000 m in 16:00 gives a P60 of 333.0 s per mile. */
function launchWithConditions(tempF, dewF) {
  return launchApp({
    storedState: {
      paces: { selfPr: { prDistance: '5000m', prSeconds: 960 } },
      conditions: { conditions: buildConditions(tempF, dewF) },
    },
  });
}

async function enterPr(distanceLabel, digits) {
  await selectOption(distanceLabel);
  await fillField('Your PR', digits);
  await pressButton('Show my paces');
}

describe('first run', () => {
  test('a PR at a score of 100 gives six unadjusted zones, fastest first', async () => {
    await launchApp();
    await pressButton(/^Add today’s weather/);
    await selectOption('Manual');
    await fillField('Temperature', '60');
    await fillField('Dew point', '40');
    await pressButton('Use these conditions');
    await enterPr('5000 m', '1600');

    expect(screen.getByText('60°F / 40°F dew · score 100 · 0%')).toBeVisible();
    expect(listRowNames(ZONE_ROW)).toEqual(['LT2', 'Sub-T', 'LT1', 'Steady', 'Long Run', 'Easy']);
    expect(screen.getByText('5:33–5:43')).toBeVisible();
  });

  test('digits format as a time while they are typed', async () => {
    await launchApp();
    await fillField('Your PR', '31500');
    expect(screen.getByLabelText('Your PR')).toHaveDisplayValue('3:15:00');
  });

  test.each([
    ['', 'Enter a time.'],
    ['1799', 'Enter a time like 17:42 or 1:25:30.'],
    ['3100', 'Dewsplit covers 5000 m times from 9:59 to 26:36.'],
  ])('the entry "%s" blocks calculation with the message "%s"', async (digits, expectedMessage) => {
    await launchApp();
    await enterPr('5000 m', digits);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(listLabels(ZONE_ROW)).toEqual([]);
  });

  test('a road PR adds a row for each road distance', async () => {
    await launchApp();
    await enterPr('10K', '4000');
    expect(listRowNames(/ race, /)).toEqual([
      '5 mi race',
      '10K race',
      'Half race',
      'Marathon race',
    ]);
  });

  test('the PR survives a relaunch', async () => {
    await launchApp();
    await enterPr('Mile', '522');
    await launchApp();
    expect(screen.getByRole('button', { name: 'Edit PR, Mile 5:22' })).toBeVisible();
  });
});

describe('heat', () => {
  test('1–3 min reps take half of a 7.5% penalty, at the fast end', async () => {
    await launchWithConditions(90, 70);
    await selectOption('1–3 min');
    expect(listLabels(/^LT2/)).toEqual([
      'LT2, 5:45 to 5:56 per mile, 85.9 to 88.4 seconds per 400 meters, aim for 5:45',
    ]);
  });

  test('continuous running takes the whole 7.5% penalty, at the slow end', async () => {
    await launchWithConditions(90, 70);
    await selectOption('Continuous');
    expect(listLabels(/^LT2/)).toEqual([
      'LT2, 5:58 to 6:09 per mile, 89.0 to 91.6 seconds per 400 meters, aim for 6:09',
    ]);
  });

  test('above 180 the paces are capped at 10% and marked reference only', async () => {
    await launchWithConditions(100, 85);
    await selectOption('Continuous');

    expect(screen.getByText('Running not recommended')).toBeVisible();
    expect(screen.getByText('Reference only')).toBeVisible();
    expect(screen.getByText('6:06–6:17')).toBeVisible();
  });

  test('a zone’s sheet compares today’s pace with the cool-weather pace', async () => {
    await launchWithConditions(90, 70);
    await pressButton(/^Easy/);

    expect(screen.getByLabelText(/^Today, 7:45 to 8:39 per mile/)).toBeVisible();
    expect(screen.getByLabelText(/^Cool weather, 7:13 to 8:03 per mile/)).toBeVisible();
  });
});

test('kilometers change the ranges and not the 400 m splits', async () => {
  await launchWithConditions(60, 40);
  expect(screen.getByLabelText(/^LT2, 5:33 to 5:43 per mile, 82.8 to 85.2 /)).toBeVisible();

  await openDrawerEntry('Settings');
  await selectOption('Kilometers');
  await openDrawerEntry('Paces');
  expect(screen.getByLabelText(/^LT2, 3:27 to 3:33 per kilometer, 82.8 to 85.2 /)).toBeVisible();
});

describe('with a roster', () => {
  beforeEach(() =>
    launchApp({
      storedState: { roster: { athletes: TEAM }, settings: { defaultAthleteId: MAYA.id } },
    }),
  );

  async function tryPr(digits) {
    await pressButton(/^Edit PR/);
    await fillField('Time', digits);
    await pressButton('Update paces');
  }

  test('the switcher shows another athlete', async () => {
    await pressButton(/switch athlete/);
    await selectOption(ELI.name);
    expect(screen.getByRole('button', { name: 'Edit PR, 5000 m 15:58' })).toBeVisible();
  });

  test('a relaunch returns to the default athlete', async () => {
    await pressButton(/switch athlete/);
    await selectOption(ELI.name);
    await launchApp();
    expect(screen.getByText(MAYA.name)).toBeVisible();
  });

  test('an edited PR leaves the roster unchanged', async () => {
    await tryPr('1715');

    expect(screen.getByText('What-if paces')).toBeVisible();
    expect(await readStoredState('roster')).toEqual({ athletes: TEAM });
  });

  test('"Save as PR" stores the edited PR', async () => {
    await tryPr('1715');
    await pressButton('Save as PR');
    expect((await readStoredState('roster')).athletes[0]).toMatchObject({
      id: MAYA.id,
      prSeconds: 1035,
    });
  });

  test('"Save as athlete" starts a form with the shown PR', async () => {
    await pressButton('Save as athlete');
    expect(screen.getByLabelText('PR')).toHaveDisplayValue('17:42');
  });
});
