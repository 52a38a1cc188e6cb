import { expect } from '@playwright/test';

import { PHONE, SETTLE_TIME_MS, TABLET, test } from '../support/fixtures';

for (const [name, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test(`plans a parcel from box preset to copied packet on a ${name}`, async ({ page, packer }) => {
    await page.setViewportSize(viewport);
    await packer.open('?scenario=empty');

    await packer.tap('Boxes', 'tab');
    await packer.tap('New box');
    await packer.fill({
      Name: 'Small',
      Length: '30',
      Width: '20',
      Height: '15',
      'Tare weight': '0.2',
    });
    await packer.tap('Save');

    await packer.tap('Plans', 'tab');
    await packer.tap('New plan');
    await packer.typeInto('Title', 'Cubes');
    await packer.tapNextAction('Choose a box');
    await packer.tap(/^Small/, 'radio');
    await packer.tapNextAction('Add an item');
    await packer.typeInto('Name', 'Cube\n');
    await packer.typeInto('Length', '10\n');
    await packer.typeInto('Width', '10\n');
    await packer.typeInto('Height', '10\n');
    await packer.typeInto('Unit weight', '0.5');
    await packer.fill({ Count: '6' });
    await packer.tap('Save');
    await expect(page.getByText('All 6 items fit together')).toBeVisible();

    await packer.enterDestination();
    await packer.enterEstimate();
    await packer.tickChecklist();
    await packer.handOff();

    const packet = await page.evaluate(() => navigator.clipboard.readText());
    expect(packet).toMatch(/^Title: Cubes\n.*Fit: 66\.7 % \(Good\).*Lane: Handed off.*quote\.$/s);

    await page.reload();
    await expect(page.getByLabel('Handed off, 1 plan')).toBeVisible();
  });
}

test('shows the lane that is chosen in the strip', async ({ page, packer }) => {
  await packer.open();

  await packer.tap(/^Handed off/, 'tab');

  await expect(page.getByRole('button', { name: /^Planter pair/ })).toBeInViewport({ ratio: 1 });
});

test('returns to the same lane after a plan is closed', async ({ page, packer }) => {
  await packer.open();
  await packer.tap(/^Packed/, 'tab');
  await page.waitForTimeout(SETTLE_TIME_MS);
  await packer.tap(/^Wholesale/);

  await packer.tap('Close plan');

  await expect(page.getByRole('button', { name: /^Wholesale/ })).toBeInViewport({ ratio: 1 });
});
