import { readdirSync } from 'node:fs';
import { openApp } from './actions.mjs';

const SCENARIO_DIRECTORY = new URL('../scenarios/', import.meta.url);
const PAGE_COLORS = { light: '#f4f1e8', dark: '#0c0f12' };

const modules = await Promise.all(
  readdirSync(SCENARIO_DIRECTORY).map((fileName) => import(new URL(fileName, SCENARIO_DIRECTORY))),
);

/**
 * Every screen and state. The screenshots and the accessibility tests both use this list.
 *
 * @type {{ name: string, url?: string, storedState?: object, expectedText: string | RegExp,
 *   beforeOpen?: Function, afterOpen?: Function }[]}
 */
export const SCENARIOS = modules.flatMap((module) => module.SCENARIOS);

/** Brings `page` to the state of a scenario. */
export async function openScenario(
  page,
  { url, storedState, expectedText, beforeOpen, afterOpen },
) {
  await beforeOpen?.(page);
  await openApp(page, url, storedState);
  await afterOpen?.(page);
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
}

/** Scales all text as a phone's text-size setting does. */
export async function setTextScale(page, textScale) {
  await page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
  }, textScale);
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.locator(`[style*="${PAGE_COLORS[colorScheme]}"]`).first().waitFor();
}
