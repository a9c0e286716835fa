import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test if axe finds a WCAG 2.1 A or AA violation on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode analyzes the page in place instead of opening a second one.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Keyboard focus for scroll views applies to browsers only.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(
          / (class|style)="[^"]*"/g,
          '',
        )} ${failureSummary}`,
    ),
  );
  expect.soft(descriptions, 'accessibility violations').toEqual([]);
}
