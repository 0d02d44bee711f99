import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

/** Returns the rows of a GeoNames dump that a package bundles unmodified. */
export function readDump(packagePath) {
  return readFileSync(new URL(`node_modules/${packagePath}`, import.meta.url), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split('\t'));
}

/** Writes `rows` as gzipped TSV without header or quoting. */
export function writeAsset(name, rows) {
  const text = rows.map((row) => `${row.join('\t')}\n`).join('');
  const url = new URL(`../assets/gazetteer/${name}.tsv.gz`, import.meta.url);
  writeFileSync(url, gzipSync(text, { level: 9 }));
}
