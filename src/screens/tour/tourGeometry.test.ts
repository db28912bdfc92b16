import { calculateCardPlacement, calculateCutout } from './tourGeometry';

const CARD = { width: 350, height: 200 };
const PHONE_BOUNDS = { x: 20, y: 60, width: 350, height: 740 };
const TABLET_BOUNDS = { x: 20, y: 20, width: 1140, height: 780 };

it('keeps the cut-out of a full-width target inside the viewport', () => {
  const target = { x: 0, y: 200, width: 390, height: 44 };
  expect(calculateCutout(target, { width: 390, height: 844 })).toEqual({
    x: 3,
    y: 195,
    width: 384,
    height: 54,
  });
});

it.each([
  [
    'below a header button',
    { x: 260, y: 100, width: 120, height: 54 },
    PHONE_BOUNDS,
    { x: 20, y: 172, arrow: { x: 320, y: 172 } },
  ],
  [
    'above the tab bar',
    { x: 10, y: 750, width: 370, height: 76 },
    PHONE_BOUNDS,
    { x: 20, y: 532, arrow: { x: 195, y: 732 } },
  ],
  [
    'beside the rail',
    { x: 7, y: 150, width: 202, height: 500 },
    TABLET_BOUNDS,
    { x: 227, y: 300, arrow: { x: 227, y: 400 } },
  ],
  ['in the centre without a target', null, PHONE_BOUNDS, { x: 20, y: 330, arrow: null }],
])('places the card %s', (_, cutout, bounds, expectedPlacement) => {
  expect(calculateCardPlacement(cutout, CARD, bounds)).toEqual(expectedPlacement);
});
