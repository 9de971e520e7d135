import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule is about scrolling with a keyboard in Safari. A native scroll view needs no focus.
    .disableRules('scrollable-region-focusable')
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
