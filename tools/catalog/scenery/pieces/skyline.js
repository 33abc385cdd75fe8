import { darken, GLOW, lighten, mix } from "../../draw/color.js";
import { box, cylinder, group, rod } from "../../mesh/shapes.js";
import { dice, fract, hash, pick, times } from "./chance.js";
import { LAMPLIGHT } from "./tones.js";

export const CITY_COLORS = [
  [0xa8c0d8, 0xe8d4bc, 0x88a8c8, 0xd8a890, 0xc4d4dc],
  [0xe8c0a8, 0xd89c8c, 0xf0e0c8, 0xb0b0cc, 0xc8b4b8],
  [0x98c0c8, 0xe4e4dc, 0x78a4b8, 0xe0c898, 0xb4ccd4],
  [0xc0b4d4, 0xecd0c4, 0x98a4cc, 0xe8dccc, 0xcc9ca0],
];

// The shares of a bay and of a storey that are glass: punched windows, ribbons, piers and curtain wall.
const GLAZINGS = [
  [0.5, 0.55],
  [1, 0.45],
  [0.5, 0.9],
  [0.86, 0.86],
];

/** Paints a block of [width, height] in storeys of `unit`. */
function glazed(color, [width, height], { unit, glazing: [wide, tall], isNight }) {
  const bay = width / Math.max(3, Math.round(width / (unit * 0.75)));
  const pane = mix(darken(color, 0.1), 0x5888b8, 0.32);
  return (x, y, z) => {
    const isFlank = Math.abs(x) > width / 2 - 0.001;
    const along = isFlank ? z : x;
    if (Math.abs(along) > width * 0.47 || y > height / 2 - unit * 0.5) return lighten(color, 0.15);
    const [u, v] = [(along + width / 2) / bay, (height / 2 - y) / unit + 0.4];
    if (Math.abs(fract(u) - 0.5) > wide / 2 || Math.abs(fract(v) - 0.5) > tall / 2) return color;
    const luck = hash(Math.floor(u) + color, Math.floor(v));
    if (isNight) return luck < 0.3 ? mix(LAMPLIGHT, 0xe08868, luck * 1.6) : darken(pane, 0.3);
    return fract((along + y * 0.7) / (width * 2.2)) < 0.22 || luck < 0.08 ? lighten(pane, 0.28) : pane;
  };
}

/** A tower that steps back as it rises, under a spire, a pyramid or a plant room. */
function skyscraper(at, [width, height], color, { unit = width / 5, isNight, turn = 24 } = {}) {
  const roll = dice(at[0] + at[2] * 3);
  const style = { unit, glazing: pick(GLAZINGS, roll()), isNight };
  const tiers = pick([[1], [1], [1], [0.9, 1], [0.84, 1], [0.7, 0.88, 1]], roll());
  const blocks = tiers.map((top, i) => {
    const [foot, side] = [(tiers[i - 1] ?? 0) * height, width * (1 - i * 0.24)];
    const tall = top * height - foot;
    return box([side, tall, side], glazed(color, [side, tall], style), { at: [0, foot + tall / 2, 0] });
  });
  const cap = width * (1.24 - tiers.length * 0.24);
  const crown =
    tiers.length === 3
      ? cylinder(cap * 0.6, cap * 1.3, isNight ? 0xf8c890 | GLOW : mix(color, 0x68b0a0, 0.6), {
          top: 0,
          sides: 4,
          turn: 45,
          at: [0, height + cap * 0.65, 0],
        })
      : box([cap * 0.5, unit, cap * 0.5], darken(color, 0.1), { at: [0, height + unit / 2, 0] });
  const mast =
    tiers.length > 1 &&
    rod([0, height, 0], [0, height + width * 1.1, 0], width * 0.018, color, { top: 0, sides: 4 });
  return group([blocks, crown, mast], { at, turn });
}

/** Two ranks of towers around the stage, up to `rise` degrees high, and lower behind a standing head. */
export function skyline(distance, rise, colors, { isNight, foot = 0 } = {}) {
  const roll = dice(colors[0] % 997);
  return [1, 1.6].map((rank) =>
    times(41, (i) => {
      const bearing = ((i - 20 + (rank - 1) * 0.8) * 4.3 * Math.PI) / 180;
      const away = distance * rank * roll(0.93, 1.07);
      const share = ((rank > 1 ? 0.32 : 0.16) + 0.66 * roll() ** 2) * (Math.abs(bearing) < 0.07 ? 0.5 : 1);
      const size = [away * roll(0.036, 0.056), (away * rise * share * Math.PI) / 180 - foot];
      const color = mix(pick(colors, roll()), 0xc0d4e4, (rank - 1) * 0.6);
      return skyscraper([Math.sin(bearing) * away, foot, -Math.cos(bearing) * away], size, color, {
        isNight,
        turn: 24 - (bearing * 180) / Math.PI,
      });
    }),
  );
}
