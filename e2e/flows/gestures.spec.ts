import { expect } from '@playwright/test';

import { SETTLE_TIME_MS, test } from '../support/fixtures';

test('keeps the count stepper under the finger while the results change height', async ({
  page,
  packer,
}) => {
  await packer.open();
  await packer.tap(/^Mug set/);
  const button = page.getByRole('button', { name: 'Count of Stoneware mug, increase' });
  await button.hover();

  for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(SETTLE_TIME_MS);
  }

  await expect(page.getByRole('textbox', { name: 'Count of Stoneware mug' })).toHaveValue('8');
});

test('does not confirm a dialog with the second tap of a double tap', async ({ page, packer }) => {
  await page.clock.install();
  await packer.open();
  await packer.tap('Settings', 'tab');
  await page.getByRole('button', { name: 'Erase all data' }).hover();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.down();
  await page.mouse.up();
  const { x, y } = await page.getByRole('button', { name: 'Erase everything' }).boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await packer.tap('Cancel');

  await packer.tap('Plans', 'tab');
  await expect(page.getByText('7 open · 4 blocked')).toBeVisible();
});

test('shows Planning after a plan is created from another lane', async ({ page, packer }) => {
  await packer.open();
  await packer.tap(/^Packed/, 'tab');
  await page.waitForTimeout(SETTLE_TIME_MS);

  await packer.tap('New plan');
  await packer.tap('Close plan');

  await expect(page.getByRole('button', { name: /^Untitled plan/ })).toBeInViewport({ ratio: 1 });
});

test('keeps the opened card in view when the board narrows', async ({ page, packer }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await packer.open();

  await packer.tap(/^Planter pair/);

  await expect(page.getByRole('button', { name: /^Planter pair/ })).toBeInViewport({ ratio: 1 });
});
