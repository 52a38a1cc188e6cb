import { buildBlock } from '@test/buildBlock';
import { render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Path, Svg } from 'react-native-svg';

import { ArrangementDiagram } from './ArrangementDiagram';
import { getFaceColor } from './getFaceColor';

const ROW_OF_THREE = [0, 1, 2].map((itemIndex) =>
  buildBlock({ itemIndex, position: [itemIndex * 10, 0, 0] }),
);

const renderDiagram = (props: Partial<ComponentProps<typeof ArrangementDiagram>>) =>
  render(
    <ArrangementDiagram
      box={{ l: 30, w: 20, h: 20 }}
      blocks={ROW_OF_THREE}
      height={200}
      accessibilityLabel="3 items in Small"
      {...props}
    />,
  );

const getPaths = () => screen.UNSAFE_getAllByType(Path).map((path) => path.props);

/** Returns how the top face of the item is drawn. */
const getItemState = (itemIndex: number) => {
  const fills = getPaths().map((path) => path.fill);
  if (fills.includes(getFaceColor(itemIndex, 'top', false))) return 'colored';

  return fills.includes(getFaceColor(itemIndex, 'top', true)) ? 'muted' : 'absent';
};

it('is an image with the given label', () => {
  renderDiagram({});

  expect(screen.getByRole('img', { name: '3 items in Small' })).toBeOnTheScreen();
});

it('draws each block in the color of its item', () => {
  renderDiagram({});

  expect([0, 1, 2].map(getItemState)).toEqual(['colored', 'colored', 'colored']);
});

it('mutes the blocks before the active one and omits those after it', () => {
  renderDiagram({ activeBlockIndex: 1 });

  expect([0, 1, 2].map(getItemState)).toEqual(['muted', 'colored', 'absent']);
});

it('shows an active block that an earlier block hides completely', () => {
  const nearBlock = buildBlock({ position: [10, 0, 0], unitSize: [20, 20, 20] });
  const hiddenBlock = buildBlock({ itemIndex: 1, unitSize: [5, 5, 5] });

  renderDiagram({ blocks: [nearBlock, hiddenBlock], activeBlockIndex: 1 });

  expect(getItemState(1)).toBe('colored');
});

it('draws only the floor, two walls and the near edges when there are no blocks', () => {
  renderDiagram({ blocks: [] });

  expect(getPaths()).toHaveLength(4);
});

it('draws 200 blocks of different items in fewer than 30 paths', () => {
  const blocks = Array.from({ length: 200 }, (_, itemIndex) =>
    buildBlock({
      itemIndex,
      position: [itemIndex % 20, Math.floor(itemIndex / 20), 0],
      unitSize: [1, 1, 1],
    }),
  );

  renderDiagram({ blocks });

  expect(getPaths().length).toBeLessThan(30);
});

it.each([
  { l: 10_000, w: 0.01, h: 5 },
  { l: 0.01, w: 0.01, h: 10_000 },
])('draws a visible block in a box of $l × $w × $h', (box) => {
  renderDiagram({ box, blocks: [buildBlock({ unitSize: [box.l, box.w, box.h] })] });

  const viewWidth = Number(screen.UNSAFE_getByType(Svg).props.viewBox.split(' ')[2]);

  expect(getItemState(0)).toBe('colored');
  expect(viewWidth).toBeGreaterThan(10);
});
