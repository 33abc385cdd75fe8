import { Vector3 } from "three";
import { darken, lighten, region, smoothstep } from "../../draw/color.js";
import { ball } from "../../mesh/shapes.js";
import { stroke } from "./brush.js";
import { flatten, fromBall, ringIndices, SKULL } from "./space.js";

const COLUMNS = 48;
const STRAW = 0xecd09a;
// A hat is worn pushed back, which keeps the brows in view.
const TILT = -0.27;
const RIM = 0.06;
const ACROSS = new Vector3(1, 0, 0);
const AXIS = new Vector3(0, 1, 0).applyAxisAngle(ACROSS, TILT);

/** The depth left for hair: almost none under the crown, and more the further below its rim. */
export function roomUnderHat(point) {
  const height = point.clone().sub(SKULL.centre).dot(AXIS) - RIM * SKULL.radii.y;
  const below = Math.max(0, -height - 3);
  // Beside the face it swells gently, or it would stand out as a shelf. A bun behind needs its room at once.
  const freedom = Math.max(smoothstep(0, 100, below), smoothstep(-90, -135, point.z));
  return 5 + below * (0.4 + 0.7 * freedom);
}

/**
 * A surface spun round the head. `profile(angle)` lists [elevation, lift, reach, drop] rows: a place over the skull,
 * then a move out from the hat's axis and down it. `spread` narrows that move sideways.
 * Paint receives the angle in turns and the row.
 */
function spun(profile, paint, spread = 1) {
  const columns = Array.from({ length: COLUMNS + 1 }, (_, column) => (column / COLUMNS - 0.5) * Math.PI * 2);
  const rows = profile(0).length;
  const points = [];
  const rest = [];
  for (let row = 0; row < rows; row++)
    for (const angle of columns) {
      const [elevation, lift, reach = 0, drop = 0] = profile(angle)[row];
      const toward = new Vector3().setFromSphericalCoords(1, Math.PI / 2 - elevation, angle);
      const move = new Vector3(Math.sin(angle) * reach * spread, -drop, Math.cos(angle) * reach);
      points.push(fromBall(toward.applyAxisAngle(ACROSS, TILT), lift).add(move.applyAxisAngle(ACROSS, TILT)));
      rest.push(angle / (Math.PI * 2) + 0.5, row, 0);
    }
  const indices = ringIndices(rows, COLUMNS + 1);
  return { positions: flatten(points), rest: Float32Array.from(rest), indices, paint, isHat: true };
}

const steps = (count, make) => Array.from({ length: count + 1 }, (_, i) => make(i / count));
const crown = (lift) => [[RIM, 0], ...steps(12, (t) => [RIM + (Math.PI / 2 - RIM) * t, lift(t)])];
const ribbed = (color, count, strength) => (turn, _row, _z, pixelSize) =>
  stroke(
    color,
    darken(color, 0.4),
    ((turn * count) % 1) - 0.5,
    count * 0.002,
    pixelSize * count * 1.6,
    strength,
  );

function sunhat(color) {
  const weave = (_turn, row, _z, pixelSize) =>
    stroke(STRAW, darken(STRAW, 0.3), (row % 1) - 0.5, 0.1, pixelSize * 90, 0.55);
  const banded = (turn, row, z, pixelSize) => (row < 3.3 ? region(color, 1) : weave(turn, row, z, pixelSize));
  const brim = (angle) =>
    steps(8, (t) => [
      RIM,
      9,
      t * 88,
      t * (13 - 13 * Math.cos(angle)) + t * t * (8 + 6 * Math.cos(angle * 4 + 2.4)),
    ]);
  return [
    spun(() => crown((t) => 11 + 11 * Math.sin(t * 2.9) ** 2), banded), // Straw lets light through, so its shade is as warm as skin's.
    { ...spun(brim, weave), isSkin: true },
  ];
}

function cap(color) {
  const peak = (angle) => {
    const ahead = Math.sqrt(Math.max(0, 1 - (angle / 1.18) ** 2)) * smoothstep(1.3, 0.5, Math.abs(angle));
    return steps(5, (t) => [RIM + 0.02, 9, t * 64 * ahead, t * ahead * (15 + 34 * Math.sin(angle) ** 2)]);
  };
  return [
    spun(() => crown((t) => 10 + 6 * Math.sin(t * 3)), ribbed(color, 6, 0.8)),
    spun(peak, darken(color, 0.14), 0.3),
    ball(6, color, { at: fromBall(AXIS, 11).toArray(), sides: 10, isHat: true }),
  ];
}

function beanie(color) {
  const cuff = [
    [RIM - 0.03, 0],
    [RIM - 0.03, 13],
    [RIM + 0.02, 17],
    [RIM + 0.3, 19],
    [RIM + 0.36, 16],
    [RIM + 0.36, 9],
  ];
  return [
    spun(() => crown((t) => 13 + 17 * Math.sin(t * 1.7)), ribbed(color, 24, 0.4)),
    spun(() => cuff, ribbed(lighten(color, 0.08), 56, 0.5)),
  ];
}

export const HATS = { sunhat, cap, beanie };
