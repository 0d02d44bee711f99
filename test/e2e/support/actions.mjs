import { readFile } from 'node:fs/promises';
import { buildStorageEntries } from '../../support/stored-state.mjs';

/** Opens `url` with `storedState` on the device. A reload keeps what the app stored since. */
export async function openApp(page, url = '/', storedState = {}) {
  // Any document of the app's origin gives access to its storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    buildStorageEntries(storedState),
  );
  await page.goto(url);
  await page.getByRole('main').first().waitFor();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the topmost button called `name`: a sheet's or dialog's before the screen's. */
export async function pressButton(page, name) {
  await getButton(page, name).last().click();
}

export async function selectOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openDrawerEntry(page, name) {
  await pressButton(page, 'Open menu');
  await page.getByRole('link', { name, exact: true }).click();
}

export async function captureDownload(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Presses `buttonName` and resolves to the file that it hands to the share sheet's stand-in. */
export function captureSharedFile(page, buttonName) {
  return captureDownload(page, getButton(page, buttonName));
}

/** On the stopwatch, presses a button of pack `packNumber` with the clock fixed at `timeMs`. */
export async function pressPackButton(page, timeMs, packNumber, buttonName) {
  await page.clock.setFixedTime(timeMs);
  await selectOption(page, new RegExp(`^Pack ${packNumber}\\b`));
  await pressButton(page, buttonName);
}

/** Makes requests that match `urlPattern` stay pending. */
export async function stallRequests(page, urlPattern) {
  await page.route(urlPattern, () => {});
}

export async function failRequests(page, urlPattern) {
  await page.route(urlPattern, (route) => route.abort());
}

export async function setOffline(page) {
  await page.context().setOffline(true);
  // NetInfo listens to this event, which Chromium's network emulation does not always dispatch.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

export async function pasteCells(page, text) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await pressButton(page, 'Paste cells');
}

export async function chooseFile(page, { name, buffer }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose file'),
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
