import fc from 'fast-check';

import type { Dimensions } from '@/domain/records/types';

import { findArrangement } from './findArrangement';
import { hasInfeasibilityProof } from './hasInfeasibilityProof';
import { buildBox, buildItem } from './testSupport/builders';
import { listViolations } from './testSupport/listViolations';
import type { ArrangementItem } from './types';

type Plan = { box: Dimensions; items: ArrangementItem[] };
type Cut = { pieceIndex: number; side: keyof Dimensions; percent: number; partCount: number };

const RUN_OPTIONS = { seed: 20_240, numRuns: 300 };
const SEARCH_OPTIONS = { maxIterations: 100 };

// Integers, decimals, and lengths converted in each direction.
const factorArbitrary = fc.constantFrom(1, 0.1, 2.54, 1 / 2.54);

const createSizeArbitrary = (min: number, max: number) => {
  const side = fc.integer({ min, max });
  return fc.tuple(side, side, side);
};

const randomPlanArbitrary = fc
  .tuple(
    createSizeArbitrary(10, 40),
    fc.array(fc.tuple(createSizeArbitrary(2, 18), fc.integer({ min: 1, max: 15 })), {
      maxLength: 6,
    }),
    factorArbitrary,
  )
  .map(([[boxL, boxW, boxH], rows, factor]): Plan => ({
    box: buildBox(boxL * factor, boxW * factor, boxH * factor),
    items: rows.map(([[l, w, h], count]) => buildItem(l * factor, w * factor, h * factor, count)),
  }));

/** Cuts each unit of one piece in two, and then the second part into equal units. */
const applyCut = (pieces: ArrangementItem[], cut: Cut): ArrangementItem[] =>
  pieces.flatMap((piece, index) => {
    if (index !== cut.pieceIndex % pieces.length) return [piece];
    const firstLength = (piece[cut.side] * cut.percent) / 100;
    const partLength = (piece[cut.side] - firstLength) / cut.partCount;
    return [
      { ...piece, [cut.side]: firstLength },
      { ...piece, [cut.side]: partLength, count: piece.count * cut.partCount },
    ];
  });

const cutArbitrary = fc.record({
  pieceIndex: fc.nat(),
  side: fc.constantFrom<keyof Dimensions>('l', 'w', 'h'),
  percent: fc.constantFrom(20, 25, 37, 50, 51, 75),
  partCount: fc.integer({ min: 1, max: 3 }),
});

const cutPlanArbitrary = fc
  .tuple(createSizeArbitrary(5, 100), fc.array(cutArbitrary, { maxLength: 7 }), factorArbitrary)
  .map(([[l, w, h], cuts, factor]): Plan => {
    const box = buildBox(l * factor, w * factor, h * factor);
    return { box, items: cuts.reduce(applyCut, [{ ...box, count: 1 }]) };
  });

const bulkPlanArbitrary = randomPlanArbitrary.map(({ box, items }): Plan => ({
  box: buildBox(2 * box.l, 2 * box.w, box.h),
  items: items.map((item) => ({ ...item, count: 5 * item.count })),
}));

const anyPlanArbitrary = fc.oneof(randomPlanArbitrary, cutPlanArbitrary, bulkPlanArbitrary);

it('returns a valid arrangement, whether complete or partial', () => {
  fc.assert(
    fc.property(anyPlanArbitrary, ({ box, items }) => {
      expect(listViolations(box, items, findArrangement(box, items, SEARCH_OPTIONS))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('never calls the pieces of a box infeasible', () => {
  fc.assert(
    fc.property(cutPlanArbitrary, ({ box, items }) => {
      expect(findArrangement(box, items, SEARCH_OPTIONS).status).not.toBe('infeasible');
    }),
    RUN_OPTIONS,
  );
});

it('returns infeasible exactly when there is a proof', () => {
  fc.assert(
    fc.property(randomPlanArbitrary, ({ box, items }) => {
      const { status } = findArrangement(box, items, SEARCH_OPTIONS);

      expect(status === 'infeasible').toBe(hasInfeasibilityProof(box, items));
    }),
    RUN_OPTIONS,
  );
});

it('is deterministic', () => {
  fc.assert(
    fc.property(anyPlanArbitrary, ({ box, items }) => {
      const expected = findArrangement(box, items, SEARCH_OPTIONS);

      expect(findArrangement(box, items, SEARCH_OPTIONS)).toEqual(expected);
    }),
    { ...RUN_OPTIONS, numRuns: 50 },
  );
});
