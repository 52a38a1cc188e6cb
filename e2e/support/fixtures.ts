import { expect, test as base } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1194, height: 834 };

// Longer than any animation, and than the save delay.
export const SETTLE_TIME_MS = 600;

const createPacker = (page) => {
  const packer = {
    tapCount: 0,
    open: async (query = '') => {
      await page.goto(`/${query}`);
      await page.getByRole('heading').first().waitFor();
    },
    tap: async (name, role = 'button') => {
      packer.tapCount += 1;
      await page.getByRole(role, { name, exact: true }).first().click();
    },
    fill: async (textByLabel) => {
      for (const [label, text] of Object.entries(textByLabel)) {
        await page.getByRole('textbox', { name: label, exact: true }).fill(text);
      }
    },

    /** Types into the input that has the focus, after checking that it is `label`. */
    typeInto: async (label, text) => {
      await expect(page.getByRole('textbox', { name: label, exact: true })).toBeFocused();

      // The browser selects an input's text in a timer after the focus.
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
      await page.keyboard.type(text);
    },
    tapNextAction: (label) => packer.tap(new RegExp(`^Next action: ${label},`)),
    enterDestination: async () => {
      await packer.tapNextAction('Add a destination note');
      await packer.typeInto('Destination note', 'Leeds');
    },
    enterEstimate: async () => {
      await packer.tapNextAction('Enter a postage estimate');
      await packer.typeInto('Estimate', '9.5');
    },
    tickChecklist: async () => {
      await packer.tapNextAction('Tick remaining 3 checklist items');
      for (const label of ['Items counted', 'Items wrapped and cushioned', 'Address checked']) {
        await packer.tap(label, 'checkbox');
      }
      await packer.tap('Close');
    },
    handOff: async () => {
      await packer.tapNextAction('Move to Ready');
      await packer.tapNextAction('Seal and mark Packed');
      await packer.tapNextAction('Copy packet and hand off');
      await expect(page.getByRole('button', { name: 'Lane: Handed off' })).toBeAttached();
    },
  };

  return packer;
};

export const test = base.extend({
  /** Acts as a packer does. Fails the test on a request to another origin, or on a console problem. */
  packer: async ({ page, baseURL }, provide) => {
    const problems = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);

        return route.abort();
      },
    );
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });

    await provide(createPacker(page));

    expect(problems.filter((text) => !text.includes('The scenario makes this call fail'))).toEqual(
      [],
    );
  },
});
