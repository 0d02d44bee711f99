// Subsets Material Design Icons to the names that components/ uses; the whole font is 1.3 MB.
// With --check, fails instead if the committed glyph map is stale.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const FONT_PATH = 'assets/fonts/Icons.ttf';
const GLYPH_MAP_PATH = 'assets/fonts/icon-glyphs.json';

const readPackageFile = (filePath) =>
  readFileSync(new URL(import.meta.resolve(`@mdi/font/${filePath}`)));

/** Maps each quoted string in components/ that is an icon name to its code point. */
function buildGlyphMap() {
  const source = readdirSync('components', { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName))
    .map((fileName) => readFileSync(`components/${fileName}`, 'utf8'))
    .join('');
  const quotedStrings = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const styleSheet = readPackageFile('css/materialdesignicons.css').toString();
  const entries = [...styleSheet.matchAll(/\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g)]
    .filter(([, name]) => quotedStrings.has(name))
    .map(([, name, hexCodePoint]) => [name, parseInt(hexCodePoint, 16)]);
  return Object.fromEntries(entries);
}

const glyphMap = buildGlyphMap();
if (process.argv.includes('--check')) {
  const committedMap = JSON.parse(readFileSync(GLYPH_MAP_PATH, 'utf8'));
  assert.deepEqual(
    committedMap,
    glyphMap,
    `${GLYPH_MAP_PATH} is stale; run "npm run generate:icons"`,
  );
} else {
  const font = readPackageFile('fonts/materialdesignicons-webfont.ttf');
  writeFileSync(
    FONT_PATH,
    await subsetFont(font, String.fromCodePoint(...Object.values(glyphMap))),
  );
  writeFileSync(GLYPH_MAP_PATH, `${JSON.stringify(glyphMap, null, 2)}\n`);
}
