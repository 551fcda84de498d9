import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Concerns the tab order of a browser; a phone's scroll views are always reachable. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

const MAX_HTML_LENGTH = 240;

/** Returns one description for each element that breaks a WCAG 2.2 AA rule. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(violation =>
    violation.nodes.map(node => {
      const html = node.html.replace(/ (class|style)="[^"]*"/g, '');
      return `${violation.id}: ${html.slice(0, MAX_HTML_LENGTH)} ${node.failureSummary}`;
    }),
  );
}
