import { darken, lighten, mix } from "../../draw/color.js";

/** The colours of a face, all mixed from its skin so that they read on any complexion. */
export function tonesOf({ skin, face, hair }) {
  const shade = mix(darken(skin, 0.2), 0xa83c2c, 0.16);
  return {
    shade,
    line: darken(shade, 0.5),
    lid: darken(shade, 0.08),
    light: mix(lighten(skin, 0.22), 0xffd8b0, 0.15),
    blush: mix(skin, 0xe8484c, 0.36),
    lip: face.lips ?? mix(darken(skin, 0.1), 0xb84c50, 0.36),
    brow: face.brows ?? darken(hair.color, 0.25),
  };
}
