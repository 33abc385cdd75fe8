import fc from "fast-check";
import { COLUMN_CHOICES, layoutGrid } from "./gridLayout";
import { createGridRecycler } from "./gridRecycler";

const FRAME = { height: 730, header: 88, bar: 48 };
const SPACING = { width: 390, margin: 16, gap: 8, captionHeight: 40, titleHeight: 52 };

const itemsFrom = (first, count) => Array.from({ length: count }, (_, at) => ({ id: first + at }));
const layoutOf = (columns, sections = [{ items: itemsFrom(0, 900) }]) =>
  layoutGrid(sections, { ...SPACING, columns });

function recyclerAt(layout, offset) {
  const recycler = createGridRecycler();
  recycler.arrange(layout, FRAME);
  recycler.scrolled(offset);
  return recycler;
}

test("every tile in view has a slot of its own, and at most 60 are mounted", () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1, maxLength: 6 });
  const stops = fc.array(fc.double({ min: 0, max: 1, noNaN: true }));
  fc.assert(
    fc.property(fc.constantFrom(...COLUMN_CHOICES), sizes, stops, (columns, counts, shares) => {
      const sections = counts.map((count, at) => ({
        title: `Group ${at}`,
        items: itemsFrom(at * 1000, count),
      }));
      const layout = layoutOf(columns, sections);
      const recycler = createGridRecycler();
      let slots = recycler.arrange(layout, FRAME);
      for (const top of shares.map((share) => Math.round(share * layout.height))) {
        if (recycler.scrolled(top + FRAME.header)) slots = recycler.arrange(layout, FRAME);
        const inView = layout.tilesBetween(top, top + FRAME.height - FRAME.bar);
        expect(slots.map(({ key, ...tile }) => tile)).toEqual(expect.arrayContaining(inView));
        expect(new Set(slots.map(({ key }) => key)).size).toBe(slots.length);
        expect(slots.length).toBeLessThanOrEqual(60);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("scrolling hands the leaving rows' slots to the arriving ones and touches no other", () => {
  const layout = layoutOf(3);
  const recycler = recyclerAt(layout, 5000);
  const before = recycler.arrange(layout, FRAME);
  recycler.scrolled(5000 + 4 * layout.rowHeight);
  const after = recycler.arrange(layout, FRAME);
  expect(after.map(({ key }) => key)).toEqual(before.map(({ key }) => key));
  expect(after.filter(({ item }, at) => item !== before[at].item)).toHaveLength(12);
});

test("going through every column count ends at the same place", () => {
  const recycler = recyclerAt(layoutOf(3), 20_000);
  for (const columns of [4, 2, 3]) recycler.arrange(layoutOf(columns), FRAME);
  expect(recycler.offset()).toBeCloseTo(20_000);
});

test("revealing scrolls only for a tile that is out of view", () => {
  const recycler = recyclerAt(layoutOf(3), 0);
  expect(recycler.reveal(1)).toEqual({ x: 138, y: FRAME.header + FRAME.bar });
  expect(recycler.offset()).toBe(0);
  expect(recycler.reveal(630).y).toBe(289);
  expect(recycler.reveal("gone")).toBeNull();
});
