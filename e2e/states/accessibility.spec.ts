import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test } from '../support/fixtures';
import { STATES } from './states';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';

const findSeriousViolations = (page) =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({ elementRef: true });

    // Of a card that is partly off screen, axe reads only some words and finds gaps between them.
    const isPartialReading = (id, element) => {
      const { left, right } = element.getBoundingClientRect();

      return id === 'label-content-name-mismatch' && (left < 0 || right > window.innerWidth);
    };

    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(({ element }) => !isPartialReading(id, element))
          .map((node) => `${id}: ${node.failureSummary} ${node.html}`),
      );
  });

const findSmallTargets = (page) =>
  page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );

for (const state of STATES) {
  test(`${state.name} has no accessibility fault`, async ({ page, packer }) => {
    await state.enter(packer, page);
    await page.evaluate(axe.source);

    expect.soft(await findSmallTargets(page)).toEqual([]);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      expect.soft(await findSeriousViolations(page)).toEqual([]);
    }
  });
}
