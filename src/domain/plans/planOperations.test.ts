import {
  buildAppData,
  buildChecklistItem,
  buildContext,
  buildItem,
  buildPlan,
  OPERATION_TIMESTAMP,
} from '@test/builders';

import { EMPTY_APP_DATA } from '@/domain/records/defaults';

import { copyPlan, createPlan, deletePlan, updatePlan } from './planOperations';

describe('createPlan', () => {
  const { plans, checklist } = createPlan(EMPTY_APP_DATA, 'new', buildContext());

  it('starts an untitled plan in Planning', () => {
    expect(plans).toMatchObject([
      { id: 'new', title: 'Untitled plan', category: 'other', lane: 'planning' },
    ]);
  });

  it('copies the default checklist, unticked', () => {
    expect(checklist).toMatchObject([
      { planId: 'new', label: 'Items counted', done: false, sortIndex: 0 },
      { planId: 'new', label: 'Items wrapped and cushioned', done: false, sortIndex: 1 },
      { planId: 'new', label: 'Address checked', done: false, sortIndex: 2 },
    ]);
  });
});

describe('copyPlan', () => {
  const goods = {
    title: 'Mugs',
    packNotes: 'Wrap',
    fillerWeight: 0.1,
    postageBudget: 12,
    saleValue: 40,
    boxPresetId: 'small',
  };
  const order = { orderRef: '1042', destinationNote: 'Leeds', postageEstimate: 8 };
  const data = buildAppData({
    plans: [buildPlan({ ...goods, ...order, lane: 'handedOff' })],
    checklist: [buildChecklistItem({ done: true })],
  });
  const copyAs = (mode) =>
    copyPlan(data, { sourceId: 'plan', planId: 'copy', mode }, buildContext());

  it('clears the order details on a repeat', () => {
    expect(copyAs('repeat').plans[1]).toMatchObject({
      ...goods,
      orderRef: '',
      destinationNote: '',
      postageEstimate: null,
    });
  });

  it('keeps the order details on a duplicate', () => {
    expect(copyAs('duplicate').plans[1]).toMatchObject({ ...goods, ...order });
  });

  it.each(['repeat', 'duplicate'])('starts a %s in Planning', (mode) => {
    expect(copyAs(mode).plans[1]).toMatchObject({
      id: 'copy',
      lane: 'planning',
      handedOffAt: null,
      createdAt: OPERATION_TIMESTAMP,
    });
  });

  it.each(['repeat', 'duplicate'])('gives a %s its own rows, unticked', (mode) => {
    expect(copyAs(mode)).toMatchObject({
      items: [...data.items, buildItem({ id: 'new-2', planId: 'copy' })],
      checklist: [...data.checklist, buildChecklistItem({ id: 'new-1', planId: 'copy' })],
    });
  });
});

describe('updatePlan', () => {
  it('applies the changes and sets updatedAt', () => {
    expect(updatePlan(buildAppData(), 'plan', { title: 'Bowls' }, buildContext()).plans).toEqual([
      buildPlan({ title: 'Bowls', updatedAt: OPERATION_TIMESTAMP }),
    ]);
  });

  it('leaves a handed-off plan as it is', () => {
    const data = buildAppData({ plans: [buildPlan({ lane: 'handedOff' })] });

    expect(updatePlan(data, 'plan', { title: 'Bowls' }, buildContext())).toBe(data);
  });

  it('ignores a deleted plan', () => {
    expect(updatePlan(EMPTY_APP_DATA, 'plan', { title: 'Bowls' }, buildContext())).toBe(
      EMPTY_APP_DATA,
    );
  });

  it('ignores the choice of a deleted preset', () => {
    const data = buildAppData();

    expect(
      updatePlan(data, 'plan', { boxPresetId: 'deleted', customBox: null }, buildContext()),
    ).toBe(data);
  });
});

it("deletePlan deletes the plan's rows and no others", () => {
  const otherRecords = {
    plans: [buildPlan({ id: 'other' })],
    items: [buildItem({ id: 'other', planId: 'other' })],
  };
  const data = buildAppData({
    plans: [buildPlan(), ...otherRecords.plans],
    items: [buildItem(), ...otherRecords.items],
    checklist: [buildChecklistItem()],
  });

  expect(deletePlan(data, 'plan')).toEqual(buildAppData(otherRecords));
});
