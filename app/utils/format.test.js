import { countOf, formatBytes, formatCoordinates } from "./format";

test.each([
  [0, "0 KB"],
  [999_499, "999 KB"],
  [999_500, "1.0 MB"],
  [48_250_001, "48.3 MB"],
  [999_950_000, "1.00 GB"],
])("%i bytes read as %s", (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test("coordinates name their hemispheres", () => {
  expect(formatCoordinates({ lat: -33.8568, lon: 151.2153 })).toBe("33.85680° S, 151.21530° E");
  expect(formatCoordinates({ lat: 38.7139, lon: -9.1334 })).toBe("38.71390° N, 9.13340° W");
});

test("counts take a plural", () => {
  expect([0, 1, 1200].map((count) => countOf(count, "shot"))).toEqual(["0 shots", "1 shot", "1,200 shots"]);
});
