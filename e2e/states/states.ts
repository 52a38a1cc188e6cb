import path from 'node:path';

import { SETTLE_TIME_MS } from '../support/fixtures';

const BACKUP_PATH = path.join(__dirname, '../../test/fixtures/backup-v1.json');

const tap =
  (name, role = 'button') =>
  (packer) =>
    packer.tap(name, role);
const fill = (textByLabel) => (packer) => packer.fill(textByLabel);
const openTab = (name) => tap(name, 'tab');
const scrollTo = (text) => (_packer, page) =>
  page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
const importFile = (file) => async (packer, page) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    packer.tap('Import from a file'),
  ]);
  await chooser.setFiles(file);
  await page.getByRole('alertdialog').waitFor();
};

const BAD_BACKUP = {
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(
    JSON.stringify({
      schemaVersion: 1,
      boxes: [{}],
      plans: [{ title: 'Mug set' }],
      items: [],
      checklist: [],
      settings: {},
    }),
  ),
};

const openMugSet = tap(/^Mug set/);
const openSettings = openTab('Settings');
const openBoxes = openTab('Boxes');
const openLongestWord = tap(/^Donau/);
const openFortyItems = tap(/^Hand-thrown/);
const switchToImperial = [
  openSettings,
  tap(/^Imperial/, 'radio'),
  tap('Convert everything'),
  openTab('Plans'),
];

/** For each scenario, the steps that reach each state of the interface. */
const STEPS_BY_SCENARIO = {
  sample: {
    board: [],
    'board-blocked': [tap(/^Blocked/, 'switch')],
    'board-no-match': [(_packer, page) => page.getByRole('searchbox').fill('teapot')],
    'card-menu': [tap(/^Menu for Mug set/)],
    editor: [openMugSet],
    'editor-items': [openMugSet, scrollTo('Items')],
    'editor-invalid': [
      openMugSet,
      fill({ Budget: '1,250', Estimate: '9.5x' }),
      scrollTo('Postage'),
    ],
    'editor-one-tap-fix': [tap(/^Tall vase/), scrollTo('Dimensional')],
    'editor-read-only': [tap(/^Planter pair/)],
    'editor-read-only-fields': [tap(/^Planter pair/), scrollTo('Items')],
    'editor-category-menu': [openMugSet, tap(/^Category:/)],
    'editor-delete-dialog': [openMugSet, tap('Plan menu'), tap('Delete plan')],
    'fallback-and-undo-toasts': [tap(/^Candle gift/), tap(/^Jar candle/), tap('Delete item')],
    'item-sheet-invalid': [openMugSet, tap('Add item'), tap('Save')],
    'item-sheet-imperial': [...switchToImperial, openMugSet, tap(/^Stoneware mug/)],
    'discard-dialog': [openMugSet, tap('Add item'), fill({ Name: 'Bowl' }), tap('Close')],
    'box-picker': [openMugSet, tap(/^Medium/)],
    'custom-box': [openMugSet, tap(/^Medium/), tap('Custom box size')],
    guide: [openMugSet, tap(/Guide/), tap('Next step')],
    'guide-unplaced': [tap(/^Market restock/), tap(/Guide/)],
    checklist: [openMugSet, tap('Checklist')],
    packet: [openMugSet, tap('Packet'), tap('Copy')],
    boxes: [openBoxes],
    'box-sheet': [openBoxes, tap(/^Small,/)],
    'box-delete-dialog': [openBoxes, tap(/^Medium,/), tap('Delete box')],
    'box-reorder-menu': [openBoxes, tap('Reorder Small')],
    settings: [openSettings],
    'settings-invalid': [
      openSettings,
      fill({ 'Dimensional divisor': '6000', 'Void risk below': '96' }),
    ],
    'settings-about': [openSettings, scrollTo('About')],
    'units-dialog': [openSettings, tap(/^Imperial/, 'radio')],
    currency: [openSettings, tap(/^Currency/)],
    'default-checklist': [openSettings, tap(/^Default checklist/)],
    'import-dialog': [openSettings, importFile(BACKUP_PATH)],
    'import-error': [openSettings, importFile(BAD_BACKUP)],
    'erase-dialog': [openSettings, tap('Erase all data')],
  },
  empty: {
    board: [],
    boxes: [openBoxes],
    editor: [tap('New plan')],
    'box-picker': [tap('New plan'), tap(/^Next action/)],
  },
  extreme: {
    board: [],
    'board-empty-lane': [
      (_packer, page) => page.getByText('Nothing in Ready').scrollIntoViewIfNeeded(),
    ],
    editor: [openLongestWord],
    'editor-fields': [openLongestWord, scrollTo('Items')],
    'editor-notes': [openLongestWord, scrollTo('Postage')],
    'every-blocker': [tap(/^Every blocker/), scrollTo('Dimensional')],
    'forty-items': [openFortyItems],
    'handed-off-with-blockers': [tap(/^Handed off with blockers/)],
    'item-sheet': [openLongestWord, tap(/^Donau.*fragile/)],
    'delete-dialog': [openLongestWord, tap('Plan menu'), tap('Delete plan')],
    'box-picker': [openFortyItems, tap(/^Carton 28/)],
    guide: [tap(/^999 beads/), tap(/Guide/)],
    packet: [openLongestWord, tap('Packet')],
    boxes: [openBoxes],
  },
  'failing-writes': { banner: [openMugSet, tap('Checklist'), tap('Address checked', 'checkbox')] },
  'failing-clipboard': { toast: [openMugSet, tap('Packet'), tap('Copy')] },
  damaged: { recovery: [], 'continue-dialog': [tap(/^Continue/)] },
  newer: { recovery: [] },
  unavailable: { recovery: [] },
  crash: { screen: [openSettings] },
};

export const STATES = Object.entries(STEPS_BY_SCENARIO).flatMap(([scenario, stepsByName]) =>
  Object.entries(stepsByName).map(([name, steps]) => ({
    name: `${scenario}-${name}`,
    enter: async (packer, page) => {
      await packer.open(`?scenario=${scenario}`);
      for (const step of steps) await step(packer, page);
      await page.waitForTimeout(SETTLE_TIME_MS);
    },
  })),
);
