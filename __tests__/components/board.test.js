import { screen } from '@testing-library/react-native';
import { BoardRow } from '../../components/board/board-row.jsx';
import {
  buildAthletes,
  buildConditions,
  ELI,
  MAYA,
  NORA,
  TEAM,
} from '../../test/support/fixtures.mjs';
import {
  fillField,
  launchApp,
  listRowNames,
  pressButton,
  pressControl,
  readSharedFile,
  selectOption,
} from '../../test/support/render-app.jsx';

const ATHLETE_ROW = /per 400 meters$/;

function launchBoard(athletes, storedState) {
  return launchApp({
    url: '/board',
    storedState: {
      roster: { athletes },
      conditions: { conditions: buildConditions(84, 68) },
      ...storedState,
    },
  });
}

async function selectValue(fieldName, optionName) {
  await pressButton(new RegExp(`^${fieldName}:`));
  await selectOption(optionName);
}

test('a group filter shows only that group, fastest first', async () => {
  await launchBoard([MAYA, NORA, ELI]);
  await selectOption('Varsity, 2');
  expect(listRowNames(ATHLETE_ROW)).toEqual([ELI.name, MAYA.name]);
});

test('a rep distance shows each athlete’s target time', async () => {
  await launchBoard([MAYA]);
  await selectValue('Distance', '1200 m');
  expect(screen.getByText('4:58–5:06')).toBeVisible();
});

test('a short custom distance shows its target in tenths', async () => {
  await launchBoard([MAYA]);
  await selectValue('Distance', 'Custom…');
  await fillField('Meters per rep', '300');
  await pressButton('Use this distance');
  expect(screen.getByText('74.5–76.6 s')).toBeVisible();
});

test('packs put athletes under headings', async () => {
  await launchBoard(TEAM);
  await pressControl('checkbox', 'Packs');
  expect(screen.getAllByRole('heading', { name: /^Pack \d$/ })).toHaveLength(3);
});

test('the zone and note survive a relaunch', async () => {
  await launchBoard([MAYA]);
  await selectValue('Zone', 'Easy');
  await pressButton('Add a note');
  await fillField('Note for the team', 'Bring water');
  await launchApp({ url: '/board' });

  expect(screen.getByRole('button', { name: 'Zone: Easy' })).toBeVisible();
  expect(screen.getByText('Bring water')).toBeVisible();
});

test('typing in the note re-renders no athlete row', async () => {
  const renderRow = jest.spyOn(BoardRow, 'type');
  await launchBoard(buildAthletes(200));
  expect(renderRow).toHaveBeenCalled();

  renderRow.mockClear();
  await pressButton('Add a note');
  await fillField('Note for the team', 'Bring water');
  expect(renderRow).not.toHaveBeenCalled();
});

test('a filter for a group without athletes has its own state', async () => {
  await launchBoard([MAYA], { board: { groupFilter: 'JV' } });
  expect(screen.getByText('This group is empty')).toBeVisible();
});

test('above 180 the board is marked reference only', async () => {
  await launchBoard([MAYA], { conditions: { conditions: buildConditions(100, 85) } });
  expect(screen.getByText('Reference only')).toBeVisible();
});

test('"Print" sends the board to the printer', async () => {
  const { device } = await launchBoard([MAYA]);
  await pressButton('Print board');
  await pressButton(/^Print, /);
  expect(device.printing.printHtml).toHaveBeenCalledWith(expect.stringContaining('6:40–6:51 /mi'));
});

test('"Save as PDF" hands a PDF to the share sheet', async () => {
  const { device } = await launchBoard([MAYA]);
  await pressButton('Print board');
  await pressButton(/^Save as PDF/);
  expect((await readSharedFile(device)).name).toBe('dewsplit-board.pdf');
});
