import { darken, lighten, region } from "../../draw/color.js";
import { box } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { assemble, bulk, feltAs, upward } from "../pieces/joinery.js";

const RISE = 0.17;
const TREAD = 0.32;
const LANDING = 0.9;

export default ({ count = 6, width = 2.6, color }, { stone }) => {
  const paint = color ?? stone;
  const end = (count - 1) * TREAD + LANDING;
  const step = (i) => {
    const depth = end - i * TREAD;
    const z = depth / 2 - end;
    const jointed = (x) => region(darken(paint, 0.07), Math.floor(x / 0.87 + (i % 2) / 2) & 1);
    return feltAs(bulk([width, RISE, depth], [0, (i + 0.5) * RISE, z]), [
      box([width - 0.008, RISE - 0.04, depth - 0.008], jointed, { at: [0, (i + 0.5) * RISE - 0.02, z] }),
      box([width, 0.04, depth], lighten(paint, 0.2), { at: [0, (i + 1) * RISE - 0.02, z] }),
    ]);
  };
  const tread = (i) => [
    `step${i + 1}`,
    upward([0, (i + 1) * RISE, -(i + 0.5) * TREAD], [width / 2 - 0.15, 0.12]),
  ];
  return assemble(times(count, step), Object.fromEntries(times(count, tread)));
};
