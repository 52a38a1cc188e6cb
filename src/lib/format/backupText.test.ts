import {
  buildAppData,
  buildBackupText,
  buildItem,
  buildPlan,
  buildSettings,
  TIMESTAMP,
} from '@test/builders';

import { createBackupFailure, parseBackup } from '@/domain/backup/parseBackup';

import { describeBackupFailure, describeRecordCounts } from './backupText';

const getMessage = (overrides) => describeBackupFailure(parseBackup(buildBackupText(overrides)));
const withPlan = (overrides) => ({ plans: [buildPlan(overrides)] });
const withItem = (overrides) => ({ items: [buildItem(overrides)] });

it.each([
  ['tooLarge', 'The file is larger than 50 MB.'],
  ['tooComplex', 'The file has more than 500000 records, or is nested too deeply.'],
  ['notJson', 'The file is not JSON in UTF-8. It may be cut short, or saved in another encoding.'],
  ['newerVersion', 'The backup is from a newer version of Boxwright. Update the app to import it.'],
])('words the reason %s', (reason, expected) => {
  expect(describeBackupFailure(createBackupFailure(reason))).toBe(expected);
});

it('names a missing key', () => {
  expect(getMessage({ items: undefined })).toBe(
    'The file is not a Boxwright backup: “items” is missing or not valid.',
  );
});

it.each([
  ['Plan 1 “Mug set”: fillerWeight must be at least 0.', withPlan({ fillerWeight: -1 })],
  ['Plan 1: title is blank.', withPlan({ title: '' })],
  ['Plan 1 “Mug set”: orderRef is too long.', withPlan({ orderRef: 'x'.repeat(41) })],
  ['Plan 1 “Mug set”: lane is not an allowed value.', withPlan({ lane: 'sent' })],
  ['Plan 1 “Mug set”: createdAt is not an ISO date and time.', withPlan({ createdAt: 'today' })],
  [
    'Plan 1 “Mug set”: handedOffAt does not agree with the lane.',
    withPlan({ handedOffAt: TIMESTAMP }),
  ],
  [
    'Plan 1 “Mug set”: customBox is set although the plan has a box preset.',
    withPlan({ customBox: { l: 1, w: 1, h: 1, tare: 0 } }),
  ],
  ['Item 1 “Cube”: l must be more than 0.', withItem({ l: 0 })],
  ['Item 1 “Cube”: count is too large.', withItem({ count: 1000 })],
  ['Item 1 “Cube”: count is not a whole number.', withItem({ count: 1.5 })],
  ['Item 1 “Cube”: id is blank.', withItem({ id: '' })],
  ['Item 1 “Cube”: w is missing or has the wrong kind of value.', withItem({ w: '10' })],
  ['Item 1 “Cube”: planId refers to a record that is not in the file.', withItem({ planId: 'x' })],
  ['Item 2 “Cube”: id is used twice.', { items: [buildItem(), buildItem()] }],
  ['Item 1: the record is missing or has the wrong kind of value.', { items: [null] }],
  [
    'Settings: tightThreshold is not above voidThreshold.',
    { settings: buildSettings({ tightThreshold: 50 }) },
  ],
])('names the record and the field: %s', (expected, overrides) => {
  expect(getMessage(overrides)).toBe(`The file has 1 bad record.\n${expected}`);
});

it('counts the records of a backup', () => {
  expect(describeRecordCounts(buildAppData({ boxes: [] }))).toBe('1 plan, 1 item and 0 boxes');
});
