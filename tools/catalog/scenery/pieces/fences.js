// Each runs along x, centred on `at`.
import { box, group, rod } from "../../mesh/shapes.js";
import { hash, times } from "./chance.js";
import { cutouts } from "./cutouts.js";

/** Pointed pales on two rails. `wear` makes them lean and differ in height. */
export function pickets(width, color, { height = 0.95, wear = 0, pale = 0.04, ...options } = {}) {
  const pales = times(Math.round(width / (pale * 3.6)), (i) => {
    const [x, top, lean] = [
      i * pale * 3.6 - width / 2,
      height * (1 - wear * hash(i)),
      wear * (hash(i, 1) - 0.5) * 0.4,
    ];
    return [
      [x - pale, 0, 0],
      [x + pale, 0, 0],
      [x + lean + pale, top - pale, 0],
      [x + lean, top, 0],
      [x + lean - pale, top - pale, 0],
    ];
  });
  const rails = [0.25, 0.68].map((y) => box([width, pale, 0.02], color, { at: [0, y * height, -0.03] }));
  return group([cutouts(pales, color), rails], options);
}

/** Round posts with rails at the given heights. */
export function postAndRail(
  width,
  color,
  { rails = [0.45, 0.85], span = 2.2, girth = 0.055, ...options } = {},
) {
  const count = Math.round(width / span);
  const posts = times(count + 1, (i) => {
    const x = (i / count - 0.5) * width;
    return rod([x, -0.3, 0], [x, rails.at(-1) + 0.12, 0], girth, color, { sides: 7 });
  });
  return group(
    [posts, rails.map((y) => rod([-width / 2, y, 0], [width / 2, y, 0], girth * 0.6, color, { sides: 6 }))],
    options,
  );
}

/** Diamond wire mesh in a frame of poles. */
export function chainLink(width, height, color, options) {
  const wires = times(Math.round((width - height) / 0.22), (i) => i * 0.22 - width / 2).flatMap((x) =>
    [
      [x, x + height],
      [x + height, x],
    ].map(([foot, top]) => [
      [foot, 0, 0],
      [foot + 0.012, 0, 0],
      [top + 0.012, height, 0],
      [top, height, 0],
    ]),
  );
  return group(
    [
      cutouts(wires, color, { ink: "none" }),
      postAndRail(width, color, { rails: [height], span: 3.4, girth: 0.035 }),
    ],
    options,
  );
}
