import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/**
 * Browsers allow aria-selected on a few roles and expect aria-pressed on a button. React Native has no
 * aria-pressed, and VoiceOver and TalkBack announce aria-selected on every role.
 */
const BROWSER_ONLY_FAILURE = /^ARIA attribute is not allowed: aria-selected=/;

/** Runs in the page. WCAG exempts decorative text and disabled controls from the contrast minimum. */
function hasReadableText(element: Element): boolean {
  const hasOwnText = Array.from(element.childNodes).some(
    (node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim(),
  );
  return hasOwnText && !element.closest('[aria-hidden="true"], [aria-disabled="true"], :disabled');
}

/** The contrast rule's own matcher takes joined Arabic letters for an icon font's ligature, and skips them. */
const AXE_SOURCE = `${axe.source};
axe.configure({ rules: [{ id: 'color-contrast', matches: ${hasReadableText} }] });`;

/** Returns one line for each element of the current screen that fails a WCAG 2 A or AA rule. */
export async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page, axeSource: AXE_SOURCE })
    // The preview has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.flatMap(({ all, any, none, html }) =>
      [...all, ...any, ...none]
        .filter(({ message }) => !BROWSER_ONLY_FAILURE.test(message))
        .map(({ message }) => `${id}: ${message} in ${html}`),
    ),
  );
}
