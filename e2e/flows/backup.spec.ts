import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('restores an exported file after Erase', async ({ page, packer }) => {
  await packer.open();
  await packer.tap('Settings', 'tab');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    packer.tap('Export all data'),
  ]);

  await packer.tap('Erase all data');
  await packer.tap('Erase everything');
  await expect(page.getByText('No pack plans yet')).toBeVisible();

  await packer.tap('Settings', 'tab');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    packer.tap('Import from a file'),
  ]);
  await chooser.setFiles(await download.path());
  await packer.tap('Replace');

  await expect(page.getByText('7 open · 4 blocked')).toBeVisible();
});
