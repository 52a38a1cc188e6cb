import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { buildAppData, buildBackupText, buildItem, buildPlan } from '@test/builders';

import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_RECORD_COUNT } from '@/domain/backup/backupLimits';
import { readBackupFile } from '@/storage/readBackupFile';

import { generateShop } from '../../dev/sampleData/generateShop';
import { launchStore, readAfterRelaunch } from './launchStore';
import { exportBackup, importBackup } from './transferBackup';

const FIXTURE_TEXT = readFileSync(require.resolve('../fixtures/backup-v1.json'), 'utf8');
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const { boxes, plans, items, checklist, settings } = FIXTURE;

const isObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);
const mapObjects = (transform) =>
  JSON.stringify(FIXTURE, (_key, value) => (isObject(value) ? transform(value) : value));
const escapeCharacter = (character) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

it.each([
  ['as it is', FIXTURE_TEXT],
  ['with a byte-order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['with CRLF', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['with tabs', JSON.stringify(FIXTURE, null, '\t')],
  ['with sorted keys', mapObjects((object) => Object.fromEntries(Object.entries(object).sort()))],
  ['with unknown keys', mapObjects((object) => ({ ...object, comment: 'checked' }))],
  ['with escaped characters', FIXTURE_TEXT.replace(/[\u0080-\uffff]/g, escapeCharacter)],
  ['in decomposed Unicode', FIXTURE_TEXT.normalize('NFD')],
  ['with time zone offsets', FIXTURE_TEXT.replaceAll('T09:00:00.000Z', 'T10:00:00+01:00')],
  ['without exportedAt', JSON.stringify({ ...FIXTURE, exportedAt: undefined })],
])('imports the version 1 backup %s', async (_name, text) => {
  const app = launchStore(buildAppData());

  await importBackup(app, text);

  expect(readAfterRelaunch(app.storage)).toEqual({ boxes, plans, items, checklist, settings });
});

it('exports in the format of the version 1 backup', async () => {
  const app = launchStore({ boxes, plans, items, checklist, settings });

  expect(JSON.parse(await exportBackup(app))).toEqual(FIXTURE);
});

const TOO_MANY = MAX_BACKUP_RECORD_COUNT + 1;

it.each([
  ['an empty file', 'notJson', ''],
  ['a truncated file', 'notJson', FIXTURE_TEXT.slice(0, -20)],
  ['UTF-16', 'notJson', Buffer.from(`\uFEFF${FIXTURE_TEXT}`, 'utf16le')],
  [
    'Latin-1',
    'notJson',
    Buffer.from(buildBackupText({ plans: [buildPlan({ title: 'Café' })] }), 'latin1'),
  ],
  ['null', 'notBackup', 'null'],
  ['another JSON file', 'notBackup', '{"name":"shop"}'],
  ['a missing collection', 'notBackup', buildBackupText({ checklist: undefined })],
  ['missing settings', 'notBackup', buildBackupText({ settings: undefined })],
  ['a newer version', 'newerVersion', '{"schemaVersion":2}'],
  [
    'a negative fillerWeight',
    'invalidRecords',
    buildBackupText({ plans: [buildPlan({ fillerWeight: -1 })] }),
  ],
  [
    'a negative unitWeight',
    'invalidRecords',
    buildBackupText({ items: [buildItem({ unitWeight: -1 })] }),
  ],
  [
    'a nested record',
    'invalidRecords',
    buildBackupText().replace('"checklist":[', `$&${'['.repeat(50_000)}${']'.repeat(50_000)}`),
  ],
  ['deeply nested lists', 'tooComplex', '['.repeat(TOO_MANY)],
  ['deeply nested objects', 'tooComplex', '{"a":'.repeat(TOO_MANY)],
  ['too many empty records', 'tooComplex', buildBackupText({ items: Array(TOO_MANY).fill({}) })],
  [
    'too many numbers as records',
    'tooComplex',
    buildBackupText({ items: Array(TOO_MANY).fill(0) }),
  ],
  [
    'too many default labels',
    'tooComplex',
    buildBackupText({ settings: { defaultChecklist: Array(TOO_MANY).fill(0) } }),
  ],
])('refuses %s as %s, and changes nothing', async (_name, reason, content) => {
  const app = launchStore(buildAppData());

  const result = await importBackup(app, content);

  expect([result.reason, readAfterRelaunch(app.storage)]).toEqual([reason, buildAppData()]);
});

it('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();

  const result = await readBackupFile({ byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes });

  expect(result.reason).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

it('imports 5,000 plans', async () => {
  const shop = generateShop(5000);
  const app = launchStore();

  await importBackup(app, buildBackupText(shop));

  // Node's comparison is many times faster than `toEqual` on 7 MB of records.
  expect(isDeepStrictEqual(readAfterRelaunch(app.storage), shop)).toBe(true);
});
