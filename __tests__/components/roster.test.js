import { screen } from '@testing-library/react-native';
import { buildAthletes, ELI, MAYA, NORA, TEAM } from '../../test/support/fixtures.mjs';
import {
  fillField,
  launchApp,
  listLabels,
  openDrawerEntry,
  pressButton,
  pressControl,
  readStoredState,
  selectOption,
} from '../../test/support/render-app.jsx';

function launchRoster(athletes = [MAYA, ELI, NORA], settings = {}) {
  return launchApp({ url: '/roster', storedState: { roster: { athletes }, settings } });
}

function listAthleteNames() {
  return listLabels(/^View paces for /).map((label) => label.replace('View paces for ', ''));
}

async function addAthlete(name, group) {
  await pressButton('Add athlete');
  await fillField('Name', name);
  await fillField('Group', group);
  await fillField('PR', '1820');
  await pressButton('Save athlete');
}

describe('list', () => {
  test('an empty roster offers Add and Import', async () => {
    await launchRoster([]);
    expect(listLabels(/^(Add athlete|Import)$/)).toEqual(['Add athlete', 'Import']);
  });

  test('a group chip filters the athletes', async () => {
    await launchRoster();
    await selectOption('Varsity, 2');
    expect(listAthleteNames()).toEqual([ELI.name, MAYA.name]);
  });

  test('the search ignores case and accents', async () => {
    await launchRoster(TEAM);
    await fillField('Search 8 athletes', 'ZOE');
    expect(listAthleteNames()).toEqual(['Zoë Castillo']);
  });

  test('200 athletes mount only the first rows', async () => {
    await launchRoster(buildAthletes(200));
    expect(listAthleteNames()).toHaveLength(10);
  });

  test('"View paces" shows that athlete on Paces', async () => {
    await launchRoster();
    await pressButton(`View paces for ${NORA.name}`);
    expect(screen.getByRole('button', { name: 'Edit PR, 3200 m 12:44' })).toBeVisible();
  });
});

describe('athlete form', () => {
  test('a new athlete takes the existing spelling of their group', async () => {
    await launchRoster();
    await addAthlete('  Ada  Moss ', ' varsity');
    expect(screen.getByLabelText('Ada Moss, Varsity · 5000 m 18:20')).toBeVisible();
  });

  test.each([
    [' ', 'Enter a name.'],
    ['é'.repeat(61), 'Use at most 60 characters.'],
  ])('the name "%s" is refused', async (name, expectedMessage) => {
    await launchRoster();
    await addAthlete(name, '');
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('an edit shows in the list', async () => {
    await launchRoster();
    await pressButton(/^Nora Beck, /);
    await fillField('PR', '1230');
    await pressButton('Save athlete');
    expect(screen.getByText('JV · 3200 m 12:30')).toBeVisible();
  });

  test('going back with unsaved edits asks first', async () => {
    await launchRoster();
    await pressButton('Add athlete');
    await fillField('Name', 'Ada');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  });

  test('a full roster explains the limit', async () => {
    await launchRoster(buildAthletes(200));
    await pressButton('Add athlete');
    expect(screen.getByText(/holds up to 200 athletes/)).toBeVisible();
  });
});

describe('default athlete', () => {
  test('one set in the roster loads on launch', async () => {
    await launchRoster();
    await pressButton(`More for ${ELI.name}`);
    await pressButton(/^Set as default/);
    await launchApp();
    expect(screen.getByText(ELI.name)).toBeVisible();
  });

  test('one set in Settings loads on launch', async () => {
    await launchRoster();
    await openDrawerEntry('Settings');
    await pressButton(/^Default athlete/);
    await selectOption(NORA.name);
    await launchApp();
    expect(screen.getByText(NORA.name)).toBeVisible();
  });

  test('deleting them clears the setting', async () => {
    await launchRoster(TEAM, { defaultAthleteId: MAYA.id });
    await pressButton(`More for ${MAYA.name}`);
    await pressButton('Delete');
    await pressButton('Delete');
    expect((await readStoredState('settings')).defaultAthleteId).toBeNull();
  });
});

describe('selection', () => {
  beforeEach(async () => {
    await launchRoster();
    await pressButton('Select athletes');
    await pressControl('checkbox', ELI.name);
    await pressControl('checkbox', NORA.name);
  });

  test('selected athletes move to a group', async () => {
    await pressButton('Move to group');
    await fillField('Group', 'Milers');
    await pressButton('Move');
    expect(screen.getByRole('radio', { name: 'Milers, 2' })).toBeVisible();
  });

  test('a confirmed deletion removes the selected athletes', async () => {
    await pressButton('Delete');
    await pressButton('Delete');
    expect(listAthleteNames()).toEqual([MAYA.name]);
  });

  test('a cancelled deletion removes no one', async () => {
    await pressButton('Delete');
    await pressButton('Cancel');
    expect((await readStoredState('roster')).athletes).toHaveLength(3);
  });
});
