import path from 'node:path';

import { chromium } from '@playwright/test';

import { createIconSvgs } from './createIconSvgs';

const OUTPUT_DIRECTORY = 'assets';

// Without this argument, Playwright launches the Chromium that it has installed.
const CHROMIUM_PATH = process.argv[2];

const generateIcons = async (): Promise<void> => {
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });

  try {
    const page = await browser.newPage();

    for (const [fileName, svg] of Object.entries(createIconSvgs())) {
      await page.setContent(svg);
      await page
        .locator('svg')
        .screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
};

void generateIcons();
