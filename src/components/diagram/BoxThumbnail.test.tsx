import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import type { Dimensions } from '@/domain/records/types';

import { BoxThumbnail } from './BoxThumbnail';

const SIZE = 100;

const createCube = (side: number): Dimensions => ({ l: side, w: side, h: side });

/** Returns the height of the picture, rounded to a multiple of 5 to disregard the stroke's margin. */
const measureHeight = (box: Dimensions, referenceBox?: Dimensions): number => {
  render(<BoxThumbnail box={box} size={SIZE} referenceBox={referenceBox} />);
  const yCoordinates = screen
    .UNSAFE_getAllByType(Path)
    .flatMap((path) => path.props.d.match(/ [-\d.]+/g))
    .map(Number);

  return Math.round((Math.max(...yCoordinates) - Math.min(...yCoordinates)) / 5) * 5;
};

it('is hidden from screen readers', () => {
  render(<BoxThumbnail box={createCube(10)} size={SIZE} />);

  expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
});

it('fills the square without a reference box', () => {
  expect(measureHeight(createCube(10))).toBe(SIZE);
});

it('draws the box at the scale of the reference box', () => {
  expect(measureHeight(createCube(30), createCube(40))).toBe(75);
});

it('draws a much smaller box at half the size of the square', () => {
  expect(measureHeight(createCube(1), createCube(40))).toBe(50);
});

it('stays inside the square when the box is taller than the reference box', () => {
  expect(measureHeight({ l: 5, w: 5, h: 200 }, createCube(40))).toBe(SIZE);
});
