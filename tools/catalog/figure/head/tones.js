import { channels, darken, lighten, mix, smoothstep } from "../../draw/color.js";

/** The colours of a face, all mixed from its skin so that they read on any complexion. */
export function tonesOf({ skin, face, hair }) {
  // Deep skin leaves little room below it, so its lines go darker and its lights do more of the drawing.
  const depth = smoothstep(190, 100, channels(skin)[1]);
  const shade = mix(darken(skin, 0.2 + depth * 0.14), 0xa83c2c, 0.18 - depth * 0.06);
  return {
    shade,
    line: darken(shade, 0.56 + depth * 0.26),
    light: mix(lighten(skin, 0.34), mix(skin, 0xffbc88, 0.42), depth),
    glow: 0.2 + depth * 0.5,
    blush: mix(skin, 0xe8484c, 0.36),
    lip: face.lips ?? mix(darken(skin, 0.1), 0xb84c50, 0.34),
    brow: face.brows ?? darken(hair.color, 0.35 + depth * 0.6),
  };
}
