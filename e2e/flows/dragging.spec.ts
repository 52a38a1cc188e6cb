import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const STEP_COUNT = 12;
const FRAME_MS = 30;

const getCenter = async (page, name) => {
  const handle = page.getByRole('button', { name, exact: true });
  await handle.click({ trial: true });
  const { x, y, width, height } = await handle.boundingBox();

  return { x: x + width / 2, y: y + height / 2 };
};

/** Drags one handle onto another with a finger. */
const dragHandle = async (page, fromName, toName) => {
  const from = await getCenter(page, fromName);
  const to = await getCenter(page, toName);
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [from]);
  await page.waitForTimeout(10 * FRAME_MS);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sendTouch('touchMove', [
      { x: from.x, y: from.y + ((to.y - from.y) * step) / STEP_COUNT },
    ]);
    await page.waitForTimeout(FRAME_MS);
  }
  await sendTouch('touchEnd', []);
};

const getHandles = (page) => page.getByRole('button', { name: /^Reorder/ });

test.use({ hasTouch: true });

test('reorders presets by drag, and keeps the order after a reload', async ({ page, packer }) => {
  await packer.open();
  await packer.tap('Boxes', 'tab');

  await dragHandle(page, 'Reorder Mailer', 'Reorder Medium');
  await expect(getHandles(page).nth(2)).toHaveAccessibleName('Reorder Mailer');
  await page.reload();
  await packer.tap('Boxes', 'tab');

  await expect(getHandles(page).nth(2)).toHaveAccessibleName('Reorder Mailer');
});

test('reorders checklist items by drag', async ({ page, packer }) => {
  await packer.open();
  await packer.tap(/^Mug set/);
  await packer.tap('Checklist');

  await dragHandle(page, 'Reorder Address checked', 'Reorder Items counted');

  await expect(getHandles(page).first()).toHaveAccessibleName('Reorder Address checked');
});

test('reorders presets without dragging', async ({ page, packer }) => {
  await packer.open();
  await packer.tap('Boxes', 'tab');

  await packer.tap('Reorder Mailer');
  await packer.tap('Move down');

  await expect(getHandles(page).nth(1)).toHaveAccessibleName('Reorder Mailer');
});
