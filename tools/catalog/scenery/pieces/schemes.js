// Colour schemes for rooms. `pale` is for walls and `deep` for joinery; the rest also dress a plan's furniture.
import { darken, lighten, mix } from "../../draw/color.js";

export const IVORY = 0xfbf4e6;
export const BRASS = 0xd2a85c;
export const CHARCOAL = 0x4c4a58;

const scheme = (pale, deep, accent, fabric, wood) => ({
  pale,
  deep,
  accent,
  fabric,
  wood,
  metal: CHARCOAL,
  stone: mix(0xe4d8c8, pale, 0.3),
  inks: [0xf8ecd8, accent, fabric, deep],
  wares: [accent, IVORY, deep, fabric, lighten(accent, 0.5), darken(deep, 0.2)],
});

export const SCHEMES = {
  sage: scheme(0xf4f2e4, 0x8fb096, 0xd9825f, 0xe6bf7c, 0xcc9e6c),
  blush: scheme(0xfce8e6, 0xdb9c8a, 0x5f9488, 0x9dbcae, 0xc89a6e),
  sky: scheme(0xe8f0ec, 0x88b0c8, 0xe8b250, 0xe2a088, 0xd6ae7e),
  ochre: scheme(0xfcf4dc, 0xe4b462, 0x5b8aa4, 0x93ae90, 0xb8865a),
  clay: scheme(0xfaf1e2, 0xd28c68, 0x6f9878, 0xe6c08c, 0xb07e56),
  lilac: scheme(0xefe5f0, 0xb2a2ce, 0xee9c70, 0xeccb7a, 0xdab68a),
  teal: scheme(0xe4eee2, 0x66a4a2, 0xe8846c, 0xf0cc88, 0xc49262),
  mint: scheme(0xf8f2e2, 0xa2d0bc, 0xec948e, 0xf2c0ac, 0xdab486),
  olive: scheme(0xf0ead0, 0xa8ac72, 0xcc7050, 0xdca878, 0xba8a5c),
  slate: scheme(0xe4e4e8, 0x7c8ca6, 0xecaa4c, 0xcc8468, 0xc8a078),
  plum: scheme(0xf2dedb, 0xab7890, 0xe8b45c, 0xe4a494, 0xb4825e),
};
