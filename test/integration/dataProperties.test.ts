import { buildBackupText } from '@test/builders';
import fc from 'fast-check';

import { formatterAtom, unitSystemAtom } from '@/atoms/appData';
import { boardAtom } from '@/atoms/board';
import { changeUnitSystemAtom } from '@/atoms/lifecycle';
import { parseBackup } from '@/domain/backup/parseBackup';
import { describeBackupFailure } from '@/lib/format/backupText';
import { formatPacket } from '@/lib/format/formatPacket';

import { appDataArbitrary, RUN_OPTIONS } from './arbitraries';
import { launchStore, readAfterRelaunch } from './launchStore';
import { exportBackup, importBackup } from './transferBackup';

const toggleUnitSystem = ({ store }) =>
  store.set(changeUnitSystemAtom, store.get(unitSystemAtom) === 'metric' ? 'imperial' : 'metric');

const getViews = ({ store }) => Object.values(store.get(boardAtom)).flat();

const getFitResults = (app) =>
  getViews(app).map(({ evaluation: { fitPct, voidState, blockers } }) => ({
    fitPct,
    voidState,
    blockers,
  }));

// A packet shows every size and weight of its plan.
const getPackets = (app) =>
  getViews(app).map((view) =>
    formatPacket(view, app.store.get(formatterAtom), app.getCurrentTime()),
  );

it.each([0, 1, 2, 3])('export then import is the identity after %d unit changes', (changeCount) =>
  fc.assert(
    fc.asyncProperty(appDataArbitrary, async (data) => {
      const source = launchStore(data);
      const target = launchStore();
      for (let index = 0; index < changeCount; index += 1) toggleUnitSystem(source);

      await importBackup(target, await exportBackup(source));

      expect(readAfterRelaunch(target.storage)).toEqual(
        changeCount === 0 ? data : source.getData(),
      );
    }),
    { ...RUN_OPTIONS, numRuns: 40 },
  ),
);

it('none of ten unit changes alters a fit or a blocker', () => {
  fc.assert(
    fc.property(appDataArbitrary, (data) => {
      const app = launchStore(data);
      const expected = getFitResults(app);

      for (let index = 0; index < 10; index += 1) {
        toggleUnitSystem(app);

        expect(getFitResults(app)).toEqual(expected);
      }
    }),
    RUN_OPTIONS,
  );
});

it('ten unit changes alter no displayed size or weight', () => {
  fc.assert(
    fc.property(appDataArbitrary, (data) => {
      const app = launchStore(data);
      const expected = getPackets(app);

      for (let index = 0; index < 10; index += 1) toggleUnitSystem(app);

      expect(getPackets(app)).toEqual(expected);
    }),
    RUN_OPTIONS,
  );
});

const VALID_TEXT = buildBackupText();
const JSON_VALUE = /(?<=:)("[^"]*"|[\w.]+)/g;

const splicedTextArbitrary = fc
  .tuple(fc.nat(VALID_TEXT.length), fc.nat(5), fc.string({ maxLength: 3 }))
  .map(
    ([start, length, text]) => VALID_TEXT.slice(0, start) + text + VALID_TEXT.slice(start + length),
  );

const replacedValueArbitrary = fc
  .tuple(
    fc.constantFrom(...VALID_TEXT.matchAll(JSON_VALUE)),
    fc.oneof(
      fc.json({ maxDepth: 1 }),
      fc.constantFrom('1e999', '1e-320', '"2027-13-01T00:00:00Z"'),
    ),
  )
  .map(
    ([match, json]) =>
      VALID_TEXT.slice(0, match.index) + json + VALID_TEXT.slice(match.index + match[0].length),
  );

it.each([
  ['arbitrary text', fc.string({ unit: 'binary' })],
  ['arbitrary JSON', fc.json()],
  ['a backup with spliced text', splicedTextArbitrary],
  ['a backup with a replaced value', replacedValueArbitrary],
])('parseBackup gives loadable data or a message for %s', (_name, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, (text) => {
      const result = parseBackup(text);

      if (result.ok) expect(getPackets(launchStore(result.data))).toHaveLength(1);
      else expect(describeBackupFailure(result)).toMatch(/^The (file|backup) /);
    }),
    RUN_OPTIONS,
  );
});
