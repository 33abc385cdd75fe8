import { rules, tidyTitle } from "./validation";

test.each([
  ["poseTitle", 80],
  ["shotTitle", 80],
  ["step", 300],
  ["extraStep", 300],
  ["note", 1000],
])("%s takes %i characters and no more", (rule, limit) => {
  expect(rules[rule]("a".repeat(limit))).toBeUndefined();
  expect(rules[rule]("a".repeat(limit + 1))).toBe(`Use ${limit} characters or fewer. This has ${limit + 1}.`);
});

test.each(["", "   ", "\n\t", "\u200b", "\u00a0"])("%j is no title and no extra step", (text) => {
  expect(rules.poseTitle(text)).toBe("Give the pose a title.");
  expect(rules.extraStep(text)).toBe("Write this step, or delete it.");
  expect(rules.step(text)).toBeUndefined();
});

test("an emoji, an accent and stray spaces don't count against the limit", () => {
  expect(rules.poseTitle("🌅".repeat(80))).toBeUndefined();
  expect(rules.poseTitle("e\u0301".repeat(80))).toBeUndefined();
  expect(rules.poseTitle(`  ${"a".repeat(80)}\n`)).toBeUndefined();
});

test("a title becomes one tidy line and otherwise stays as typed", () => {
  expect(tidyTitle("  Café\n  <b>$&</b> 👨‍👩‍👧 ")).toBe("Café <b>$&</b> 👨‍👩‍👧");
});
