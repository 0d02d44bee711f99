import { buildAthletes, TEAM } from '../../support/fixtures.mjs';
import { fillField, pressButton, selectOption } from '../support/actions.mjs';

const screen = { url: '/import-export', storedState: { roster: { athletes: TEAM } } };
const RESULTS =
  'Name,Event,Time\nMaya Okafor,5K,17:23\nEli Navarro,5K,16:20\nAda Moss,5K,18:20\nBo Tran,5K,NT';

function buildScenario(name, text, expectedText, afterPreview) {
  async function afterOpen(page) {
    await fillField(page, 'Spreadsheet cells', text);
    await pressButton(page, 'Preview');
    await afterPreview?.(page);
  }
  return { name, ...screen, afterOpen, expectedText };
}

export const SCENARIOS = [
  { name: 'import-export', ...screen, expectedText: 'Roster link' },
  buildScenario('import-preview', RESULTS, 'Import and skip 1 row'),
  buildScenario('import-replace', RESULTS, 'Replace roster', (page) =>
    selectOption(page, 'Replace'),
  ),
  buildScenario('import-correction', RESULTS, 'Use this row', (page) =>
    pressButton(page, 'Fix line 5'),
  ),
  buildScenario(
    'import-shared-name',
    'Name,5K\nAda Moss,18:20\nAda Moss,21:05',
    'Someone else',
    (page) => pressButton(page, 'Choose line 3'),
  ),
  buildScenario('import-columns', 'Ada Moss,Varsity,18:20', 'each column'),
  buildScenario('import-distance', 'Name,Time\nAda Moss,18:20', 'Which race'),
  buildScenario('import-rejected', '{"version":2}', 'Can’t import this'),
  {
    ...buildScenario('import-over-limit', 'Name,5K\nNew Runner,18:20', 'holds up to 200'),
    storedState: { roster: { athletes: buildAthletes(200) } },
  },
];
