import { buildAppData, buildItem, buildPlan, buildPreset, buildSettings } from '@test/builders';

import { convertUnitSystem } from './convertUnitSystem';

const POUND = 0.45359237;

const imperialData = buildAppData({
  boxes: [buildPreset({ innerL: 1, innerW: 2, innerH: 4, tareWeight: 1 })],
  plans: [
    buildPlan({
      lane: 'handedOff',
      boxPresetId: null,
      customBox: { l: 1, w: 2, h: 4, tare: 1 },
      fillerWeight: 2,
      saleValue: 40,
    }),
  ],
  items: [buildItem({ l: 1, w: 2, h: 4, unitWeight: 1 })],
  settings: buildSettings({ unitSystem: 'imperial', dimDivisor: 139 }),
});
const metricData = convertUnitSystem(imperialData, 'metric');

const convertDivisor = (dimDivisor) =>
  convertUnitSystem(buildAppData({ settings: buildSettings({ dimDivisor }) }), 'imperial').settings
    .dimDivisor;

it('converts presets', () => {
  expect(metricData.boxes).toEqual([
    buildPreset({ innerL: 2.54, innerW: 5.08, innerH: 10.16, tareWeight: POUND }),
  ]);
});

it('converts items', () => {
  expect(metricData.items).toEqual([buildItem({ l: 2.54, w: 5.08, h: 10.16, unitWeight: POUND })]);
});

it('converts the custom box and the filler of a plan, and nothing else', () => {
  expect(metricData.plans).toEqual([
    {
      ...imperialData.plans[0],
      customBox: { l: 2.54, w: 5.08, h: 10.16, tare: POUND },
      fillerWeight: 2 * POUND,
    },
  ]);
});

it('replaces a default divisor with the default of the new system', () => {
  expect([convertDivisor(5000), metricData.settings.dimDivisor]).toEqual([139, 5000]);
});

it('keeps a custom divisor as its equivalent', () => {
  expect(convertDivisor(6000)).toBeCloseTo(166.08, 2);
});

it('changes nothing for the current system', () => {
  expect(convertUnitSystem(imperialData, 'imperial')).toBe(imperialData);
});
