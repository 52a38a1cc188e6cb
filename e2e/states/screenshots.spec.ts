import { test } from '../support/fixtures';
import { STATES } from './states';

// The insets are those of typical devices of each size.
const WINDOWS = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 1194, height: 834, insets: { top: 24, bottom: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 2 },
];

/** The preview has no system text size, so this scales the text classes and leaves the icons. */
const scaleText = (textScale) => {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { selectorText, style } of rules) {
    if (!/^\.(text|leading)-\\\[/.test(selectorText)) continue;
    for (const property of ['fontSize', 'lineHeight']) {
      if (style[property]) style[property] = `${parseFloat(style[property]) * textScale}px`;
    }
  }
};

for (const { width, height, insets, textScale } of WINDOWS) {
  const windowName = `${width}x${height}${textScale ? '-large-text' : ''}`;

  test.describe(windowName, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor: 2 });

    for (const state of STATES) {
      test(state.name, async ({ page, packer }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        if (textScale) {
          await page.addInitScript(
            `addEventListener('DOMContentLoaded', () => (${scaleText})(${textScale}))`,
          );
        }

        await state.enter(packer, page);

        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(200);
          await page.screenshot({
            path: `screenshots/${windowName}-${colorScheme}/${state.name}.png`,
          });
        }
      });
    }
  });
}
