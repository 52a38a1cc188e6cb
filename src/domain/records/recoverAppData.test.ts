import {
  buildAppData,
  buildChecklistItem,
  buildItem,
  buildPlan,
  buildPreset,
  buildSettings,
} from '@test/builders';

import { recoverAppData } from './recoverAppData';

const recover = (overrides, unitSystem = 'metric') =>
  recoverAppData(buildAppData(overrides), unitSystem);

it('drops only the damaged record', () => {
  expect(recover({ items: [buildItem({ id: 'bad', l: -1 }), buildItem()] })).toEqual(
    buildAppData(),
  );
});

it('keeps a plan whose preset is lost, without a box', () => {
  expect(recover({ boxes: [buildPreset({ name: 7 })] }).plans).toEqual([
    buildPlan({ boxPresetId: null }),
  ]);
});

it('drops the rows of a lost plan', () => {
  expect(recover({ plans: [buildPlan({ lane: 'x' })], checklist: [buildChecklistItem()] })).toEqual(
    buildAppData({ plans: [], items: [] }),
  );
});

it('keeps the valid fields of damaged settings', () => {
  const settings = buildSettings({ currency: 'EUR', dimDivisor: -1 });

  expect(recover({ settings }).settings).toEqual(buildSettings({ currency: 'EUR' }));
});

it('resets thresholds that are out of order', () => {
  const settings = buildSettings({ voidThreshold: 80, tightThreshold: 70 });

  expect(recover({ settings }).settings).toEqual(buildSettings());
});

it('uses the defaults of the given unit system for lost settings', () => {
  expect(recover({ settings: undefined }, 'imperial').settings).toEqual(
    buildSettings({ unitSystem: 'imperial', dimDivisor: 139 }),
  );
});
