import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('hands off a repeat order in at most 12 taps', async ({ page, packer }) => {
  await packer.open();

  await packer.tap('Menu for Mug set, order 1042');
  await packer.tap('Repeat for a new order');
  await packer.typeInto('Title', 'Mug set, order 1043');
  await packer.enterDestination();
  await packer.enterEstimate();
  await packer.tickChecklist();
  await packer.handOff();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Mug set, order 1043');
  expect(packer.tapCount).toBeLessThanOrEqual(12);
});

test('hands off a new order of two suggested products in at most 20 taps', async ({ packer }) => {
  await packer.open();

  await packer.tap('New plan');
  await packer.typeInto('Title', 'Two mugs and a bowl');
  await packer.tap('Add Stoneware mug');
  await packer.tap('Add Stoneware mug');
  await packer.tap('Add Cereal bowl');
  await packer.tapNextAction('Choose a box');
  await packer.tap(/Best fit/, 'radio');
  await packer.enterDestination();
  await packer.tapNextAction('Add pack notes for fragile items');
  await packer.typeInto('Pack notes', 'Wrap twice');
  await packer.enterEstimate();
  await packer.tickChecklist();
  await packer.handOff();

  expect(packer.tapCount).toBeLessThanOrEqual(20);
});
