import { getMenuFrame } from './getMenuFrame';

const HOST = { width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const getFrame = (x, y, contentHeight = 300) =>
  getMenuFrame({ x, y, width: 44, height: 44 }, contentHeight, HOST, INSETS);

it('opens under its anchor', () => {
  expect(getFrame(300, 100).top).toBe(144);
});

it('opens above an anchor near the bottom', () => {
  expect(getFrame(300, 700).top).toBe(400);
});

it('stays inside the safe area when it fits on neither side', () => {
  expect(getFrame(300, 400, 600).top + 600).toBeLessThanOrEqual(HOST.height - INSETS.bottom);
});

it('aligns its left edge with an anchor on the left', () => {
  expect(getFrame(16, 100).left).toBe(16);
});
