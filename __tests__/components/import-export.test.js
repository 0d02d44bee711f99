import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { redirectSystemPath } from '../../app/+native-intent.js';
import { createFakeDevice } from '../../test/fakes/device.js';
import {
  buildAthletes,
  buildSavedSession,
  ELI,
  MAYA,
  NORA,
  TEAM,
} from '../../test/support/fixtures.mjs';
import {
  fillField,
  launchApp,
  listLabels,
  pressButton,
  pressControl,
  readSharedFile,
  readStoredState,
  selectOption,
} from '../../test/support/render-app.jsx';
import { buildSessionPages } from '../../test/support/stored-state.mjs';

const buildFileText = (athletes) =>
  JSON.stringify({ version: 1, exportedAt: MAYA.createdAt, athletes });
const readAthletes = async () => (await readStoredState('roster')).athletes;

function launchImport(athletes) {
  return launchApp({ url: '/import-export', storedState: { roster: { athletes } } });
}

async function previewFile(athletes, content) {
  const { device } = await launchImport(athletes);
  const { uri } = await device.files.writeTemporaryFile({ name: 'input', content });
  device.files.pickFile.mockResolvedValue(uri);
  await pressButton('Choose file');
}

async function previewCells(athletes, text) {
  const { device } = await launchImport(athletes);
  device.clipboard.readText.mockResolvedValue(text);
  await pressButton('Paste cells');
}

describe('roster file', () => {
  test('exporting, deleting everyone and importing restores the roster', async () => {
    const { device } = await launchApp({
      url: '/roster',
      storedState: { roster: { athletes: TEAM } },
    });
    await pressButton('Import and export');
    await pressButton(/^Roster file/);
    await pressButton('Back');
    for (const name of ['Select athletes', 'Select all 8', 'Delete', 'Delete']) {
      await pressButton(name);
    }
    expect(await readAthletes()).toEqual([]);

    device.files.pickFile.mockResolvedValue((await readSharedFile(device)).uri);
    for (const name of ['Import', 'Choose file', 'Import']) await pressButton(name);
    expect(await readAthletes()).toEqual(TEAM);
  });

  test('the sample roster imports', async () => {
    await previewFile([], readFileSync('dev/sample-roster.json'));
    expect(screen.getByLabelText('Added: 24')).toBeVisible();
  });

  test('a replacement previews who is added, updated, unchanged and removed', async () => {
    await previewFile(
      [MAYA, ELI, NORA],
      buildFileText([MAYA, { ...ELI, prSeconds: 950 }, TEAM[3]]),
    );
    await selectOption('Replace');
    expect(listLabels(/^\w+: \d$/)).toEqual([
      'Added: 1',
      'Updated: 1',
      'Unchanged: 1',
      'Removed: 1',
    ]);
  });

  test.each([
    ['another version', '{"version":2,"athletes":[]}', /version is 2/],
    [
      'a PR out of range',
      buildFileText([{ ...ELI, prSeconds: 60 }]),
      /“Eli Navarro”: the PR is 5000 m 1:00/,
    ],
    ['more than 1 MB', ' '.repeat(1024 * 1024 + 1), /over 1 MB/],
    [
      'Windows-1252 accents',
      Buffer.from('Name,5K\nZoë Müller,20:15', 'latin1'),
      /save it as “CSV UTF-8”/,
    ],
  ])('a file with %s is refused with its cause', async (_description, content, expectedMessage) => {
    await previewFile([MAYA], content);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await readAthletes()).toEqual([MAYA]);
  });

  test('a merge past 200 athletes is refused with the counts', async () => {
    const athletes = buildAthletes(202);
    await previewFile(athletes.slice(0, 199), buildFileText(athletes.slice(199)));

    expect(screen.getByText(/^Adding 3 would make 202 athletes/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('a file opened into the app is previewed', async () => {
    const device = createFakeDevice();
    const { uri } = await device.files.writeTemporaryFile({
      name: 'a%3Ab.json',
      content: buildFileText([NORA]),
    });
    await launchApp({ device, url: redirectSystemPath({ path: uri }) });
    expect(screen.getByText(NORA.name)).toBeVisible();
  });

  test.each(['dewsplit://r/abcde12345', 'https://dewsplit.example.test/r/abcde12345?from=chat'])(
    'the link %s is previewed',
    async (path) => {
      await launchApp({
        url: redirectSystemPath({ path }),
        routes: { 'GET /rosters/abcde12345': () => buildFileText([NORA]) },
      });
      expect(screen.getByText(NORA.name)).toBeVisible();
    },
  );
});

describe('pasted cells', () => {
  test('a faster result shows the old and new PR', async () => {
    await previewCells([MAYA], 'Name\t5K\nOKAFOR, MAYA\t17:23');
    expect(screen.getByText('Varsity · 5000 m 17:23 Was Varsity · 5000 m 17:42')).toBeVisible();
  });

  test('a slower result replaces the PR when it is checked', async () => {
    await previewCells([MAYA], 'Name\t5K\nMaya Okafor\t18:00');
    await pressControl('checkbox', MAYA.name);
    await pressButton('Import');
    expect(await readAthletes()).toMatchObject([{ id: MAYA.id, prSeconds: 1080 }]);
  });

  test('an unusable row can be corrected', async () => {
    await previewCells([], 'Name\t5K\nBo Tran\tNT');
    await pressButton('Fix line 2');
    await fillField('PR', '2105');
    await pressButton('Use this row');
    await pressButton('Import');
    expect(await readAthletes()).toMatchObject([{ name: 'Bo Tran', group: null, prSeconds: 1265 }]);
  });

  test('an unusable row can be skipped', async () => {
    await previewCells([], 'Name\t5K\nAda Moss\t18:20\nBo Tran\tNT');
    await pressButton('Skip line 3');
    await pressButton('Import');
    expect(await readAthletes()).toMatchObject([{ name: 'Ada Moss' }]);
  });

  test('a table without a header or distance imports after both questions', async () => {
    await previewCells([], 'Ada Moss\tJV\t11:10');
    await pressButton(/^Column 2/);
    await selectOption('Group');
    await pressButton('Continue');
    await selectOption('3200 m');
    await pressButton('Continue');
    await pressButton('Import');
    expect(await readAthletes()).toMatchObject([
      { name: 'Ada Moss', group: 'JV', prDistance: '3200m', prSeconds: 670 },
    ]);
  });

  test('a result for a shared name goes to the chosen athlete', async () => {
    await previewCells([MAYA, { ...NORA, name: MAYA.name }], 'Name\t5K\nMaya Okafor\t17:30');
    await pressButton('Choose line 2');
    await selectOption(/^Maya Okafor, JV/);
    await pressButton('Import');
    expect((await readAthletes()).map(({ prSeconds }) => prSeconds)).toEqual([
      MAYA.prSeconds,
      1050,
    ]);
  });
});

test('the session history exports one CSV row per rep', async () => {
  const { device } = await launchApp({
    url: '/import-export',
    storedState: buildSessionPages([buildSavedSession(0)]),
  });
  await pressButton(/^Sessions as CSV/);
  expect((await readSharedFile(device)).text.match(/Maya Okafor/g)).toHaveLength(5);
});
