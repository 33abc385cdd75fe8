import { filterShots, groupShots, NO_SHOT_FILTERS } from "./shotLibrary";

const shot = (id, subject, situation, more) => ({
  id,
  subject,
  situation,
  bodyPosition: "standing",
  shotType: "portrait",
  isSelfie: false,
  ...more,
});
const shots = [
  shot("a", null, null, { bodyPosition: null }),
  shot("b", "couple", "beach", { shotType: "product" }),
  shot("c", "solo", "city", { isSelfie: true }),
  shot("d", "couple", "beach", { bodyPosition: "sitting", shotType: "product" }),
  shot("e", "solo", null),
  shot("f", null, "gym"),
];
const ids = (rows) => rows.map(({ id }) => id).join("");
const matching = (filters) => ids(filterShots(shots, { ...NO_SHOT_FILTERS, ...filters }));

test("filters combine with AND", () => {
  expect(matching({})).toBe("abcdef");
  expect(matching({ shotType: "product" })).toBe("bd");
  expect(matching({ shotType: "product", bodyPosition: "sitting" })).toBe("d");
  expect(matching({ isSelfie: true })).toBe("c");
  expect(matching({ isSelfie: false })).toBe("abdef");
});

test("every shot lands in one subject × situation group, with untagged ones last", () => {
  expect(groupShots(shots).map((group) => [group.title, ids(group.items)])).toEqual([
    ["Solo · City", "c"],
    ["Solo", "e"],
    ["Couple · Beach/resort", "bd"],
    ["Gym/fitness", "f"],
    ["Unsorted", "a"],
  ]);
});
