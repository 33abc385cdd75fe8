// Printed and woven patterns, as (across, up, pixelSize) => colour on cloth laid flat, in metres.
import { mix } from "../../draw/color.js";
import { wrapped } from "./marks.js";
import { COLORS } from "./palette.js";

/** Repeats a motif in staggered rows. It gets a point from the motif's centre, and a number from 0 to 4 that varies. */
const scattered = (spacing, motif) => (across, up) => {
  const row = Math.floor(up / spacing);
  const shifted = across + (row & 1) * spacing * 0.5;
  const variant = wrapped(Math.floor(shifted / spacing) * 2 + row * 3, 5);
  return motif(wrapped(shifted, spacing) - spacing / 2, wrapped(up, spacing) - spacing / 2, variant);
};

const TURNS = [0.5, 2.3, 1.2, -0.4, 2.9].map((angle) => [Math.cos(angle), Math.sin(angle)]);

const PRINTS = {
  stripes: (ground, ink) => (across, up) => (wrapped(up, 0.034) < 0.012 ? ink : ground),
  band: (ground, ink, chestY) => (across, up) => {
    const below = chestY - up;
    return below > 0 && below < 0.075 && Math.abs(below - 0.053) > 0.007 ? ink : ground;
  },
  pinstripes(ground, ink) {
    const stripe = mix(ground, ink, 0.5);
    return (across) => (wrapped(across, 0.019) < 0.004 ? stripe : ground);
  },
  awning: (ground, ink) => (across) => (wrapped(across - 0.025, 0.07) < 0.022 ? ink : ground),
  checks(ground, ink) {
    const tones = [ground, mix(ground, COLORS.navy, 0.25), mix(ground, COLORS.navy, 0.5)];
    const thread = mix(ground, ink, 0.45);
    return (across, up) => {
      const [u, v] = [wrapped(across, 0.064), wrapped(up, 0.064)];
      if (Math.abs(u - 0.045) < 0.0016 || Math.abs(v - 0.045) < 0.0016) return thread;
      return tones[(u < 0.026) + (v < 0.026)];
    };
  },
  dots: (ground, ink) => scattered(0.04, (u, v) => (u * u + v * v < 0.0058 ** 2 ? ink : ground)),
  leaves(ground, ink) {
    const faint = mix(ground, ink, 0.45);
    return scattered(0.066, (u, v, variant) => {
      const along = (u * TURNS[variant][0] + v * TURNS[variant][1]) / 0.033;
      const off = Math.abs(v * TURNS[variant][0] - u * TURNS[variant][1] + along * along * 0.005);
      return off < 0.013 * (1 - along * along) && off > 0.001 ? (variant & 1 ? faint : ink) : ground;
    });
  },
  flowers: (ground, ink) =>
    scattered(0.062, (u, v, variant) => {
      const reach = Math.sqrt(u * u + v * v) / (variant & 1 ? 0.012 : 0.019);
      if (reach > 1) return ground;
      if (reach < 0.26) return COLORS.mustard;
      return reach < 0.5 + 0.5 * Math.abs(Math.cos(2.5 * Math.atan2(v, u) + variant)) ? ink : ground;
    }),
};

export const printOf = ({ print, color, accent }, chestY) =>
  print ? PRINTS[print](color, accent, chestY) : () => color;
