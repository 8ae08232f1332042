import { dragCorner, fitCanvas, moveTransform, rotateTransform, scaleTransform } from './geometry';

const CENTERED = { x: 0.5, y: 0.5, scale: 1, rotationDegrees: 0 };
const CANVAS = { width: 360, height: 640 };

test('the canvas covers a frame that is slightly taller than 9:16', () => {
  expect(fitCanvas({ width: 360, height: 704 })).toEqual({
    width: expect.closeTo(396),
    height: expect.closeTo(704),
  });
});

test('the canvas overflows a wide frame by at most 18%', () => {
  expect(fitCanvas({ width: 800, height: 600 }).height).toBeCloseTo(708);
});

test('a drag is stored as a fraction of the canvas', () => {
  expect(moveTransform(CENTERED, 90, -160, CANVAS)).toMatchObject({ x: 0.75, y: 0.25 });
});

test('a layer cannot be dragged off the canvas', () => {
  expect(moveTransform(CENTERED, 5000, -5000, CANVAS)).toMatchObject({ x: 0.92, y: 0.08 });
});

test('the scale stays within the limits of the server', () => {
  expect([scaleTransform(CENTERED, 100).scale, scaleTransform(CENTERED, 0).scale]).toEqual([4, 0.25]);
});

test('a rotation past 180 degrees wraps around', () => {
  expect(rotateTransform(CENTERED, 1.5 * Math.PI).rotationDegrees).toBeCloseTo(-90);
});

test('dragging the corner away from the centre enlarges a layer', () => {
  const transform = dragCorner(
    CENTERED,
    { width: 200, height: 200 },
    { translationX: -50, translationY: 50 },
    CANVAS,
  );

  expect(transform).toMatchObject({ scale: expect.closeTo(2), rotationDegrees: expect.closeTo(0) });
});

test('dragging the corner around the centre rotates a layer', () => {
  const transform = dragCorner(
    CENTERED,
    { width: 200, height: 200 },
    { translationX: 0, translationY: -100 },
    CANVAS,
  );

  expect(transform).toMatchObject({ scale: expect.closeTo(1), rotationDegrees: expect.closeTo(90) });
});
