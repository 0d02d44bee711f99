import { test } from '@playwright/test';
import { openScenario, SCENARIOS, setColorScheme, setTextScale } from './support/scenarios.mjs';

/** Heights are each phone's screen less its status bar and home indicator. */
const LAYOUTS = [
  { name: '390', width: 390, height: 763, textScale: 1 },
  { name: '430', width: 430, height: 839, textScale: 1 },
  { name: '320', width: 320, height: 548, textScale: 1 },
  { name: '390-large-text', width: 390, height: 763, textScale: 2 },
];
const LAPTOP_LAYOUT = { name: 'laptop', width: 1280, height: 760, textScale: 1 };
const LAYOUT_DELAY_MS = 150;

for (const scenario of SCENARIOS) {
  test(scenario.name, async ({ page }) => {
    await openScenario(page, scenario);
    const layouts = scenario.name.startsWith('web-') ? [...LAYOUTS, LAPTOP_LAYOUT] : LAYOUTS;
    for (const { name, width, height, textScale } of layouts) {
      await page.setViewportSize({ width, height });
      await setTextScale(page, textScale);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      for (const colorScheme of ['dark', 'light']) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: `build/screenshots/${name}/${scenario.name}-${colorScheme}.png`,
        });
      }
    }
  });
}
