import fc from "fast-check";
import { FORMATS } from "./formats";

const { encode } = FORMATS.favorites;
const row = (number) => ({ poseId: `pose_${number}`, addedAt: "2027-01-01T00:00:00.000Z" });
const rowsUpTo = (length) => Array.from({ length }, (_, index) => row(index));

test("the pieces always join into the document's JSON, whatever was added, changed or removed", () => {
  const splice = fc.tuple(fc.nat(160), fc.nat(60), fc.nat(60));
  fc.assert(
    fc.property(fc.array(splice), (splices) => {
      let rows = [];
      for (const [start, dropped, added] of splices) {
        rows = [...rows.slice(0, start), ...rowsUpTo(added), ...rows.slice(start + dropped)];
        expect([encode(rows)].flat().join("")).toBe(JSON.stringify({ version: 1, data: rows }));
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("changing one row changes one piece", () => {
  const rows = rowsUpTo(500);
  const before = encode(rows);
  const after = encode([row("changed"), ...rows.slice(1)]);
  expect(after.filter((piece, index) => piece !== before[index])).toHaveLength(1);
  expect(after).toHaveLength(10);
});
