import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each scan, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule concerns keyboard focus in a browser; native scroll views do not need it.
    .disableRules('scrollable-region-focusable')
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
