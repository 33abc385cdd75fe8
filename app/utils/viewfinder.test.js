import fc from "fast-check";
import { containRect, coverRect, exposureLabel, lensAt, pointInView, transformBetween } from "./viewfinder";

const length = fc.integer({ min: 100, max: 2000 });
const area = fc.record({ x: fc.nat(100), y: fc.nat(100), width: length, height: length });
const aspect = fc.constantFrom(3 / 4, 4 / 5, 4 / 3, 16 / 9, 9 / 16);
const check = (...args) => fc.assert(fc.property(...args), { seed: 7 });

test("both frames keep the photo's shape, and one touches the area from inside, one from outside", () =>
  check(area, aspect, (bounds, shape) => {
    const [inner, outer] = [containRect(bounds, shape), coverRect(bounds, shape)];
    expect(inner.width / inner.height).toBeCloseTo(shape);
    expect(outer.width / outer.height).toBeCloseTo(shape);
    expect(Math.min(inner.x - bounds.x, inner.y - bounds.y)).toBeCloseTo(0);
    expect(Math.max(outer.x - bounds.x, outer.y - bounds.y)).toBeCloseTo(0);
  }));

test("a tap on the eased-back frame reaches the point of the view that the transform put there", () =>
  check(area, area, aspect, (screen, clear, shape) => {
    const [layout, shown] = [coverRect(screen, shape), containRect(clear, shape)];
    const { x, y, scale } = transformBetween(layout, shown);
    const tap = {
      x: layout.x + layout.width / 2 + x - (layout.width / 4) * scale,
      y: layout.y + layout.height / 2 + y + (layout.height / 4) * scale,
    };
    const point = pointInView(tap, shown, layout);
    expect(point.x).toBeCloseTo(layout.width / 4);
    expect(point.y).toBeCloseTo(layout.height * 0.75);
    expect(pointInView({ x: shown.x - 1, y: tap.y }, shown, layout)).toBeNull();
  }));

test("the lens in use is the longest that the zoom has reached", () => {
  const lenses = [{ zoom: 0.5 }, { zoom: 1 }, { zoom: 3 }];
  expect([0.4, 0.99, 1, 2.9, 8].map((zoom) => lensAt(lenses, zoom).zoom)).toEqual([0.5, 0.5, 1, 1, 3]);
});

test("exposure reads with its sign, and zero with none", () => {
  expect([-2, -0, 0.7].map(exposureLabel)).toEqual(["−2.0", "0.0", "+0.7"]);
});
