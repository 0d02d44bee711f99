import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openScenario, SCENARIOS, setColorScheme } from '../support/scenarios.mjs';

async function listViolations(axeBuilder) {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

for (const scenario of SCENARIOS) {
  test(`${scenario.name} has no axe violation in either theme`, async ({ page }) => {
    await openScenario(page, scenario);
    expect(await listViolations(new AxeBuilder({ page }))).toEqual([]);

    await setColorScheme(page, 'dark');
    expect(await listViolations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
  });
}
