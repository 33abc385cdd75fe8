// `subject` and `place` hold the colours that multiply lit and shaded surfaces. `elevation` is in degrees.
import { MathUtils, Vector3 } from "three";
import { paintSky } from "./sky.js";

const DAY = {
  elevation: 42,
  side: 42,
  softness: 0,
  rim: 0,
  rimColor: 0xffe2b0,
  subject: { sun: 0xfffcf6, shade: 0xbdb2cc },
  place: { sun: 0xfffcf4, shade: 0xb4b2d4 },
  haze: 0xdcecf0,
  hazeDistance: 140,
  sky: [0xe6f1ee, 0xa5d3e8, 0x62a9dc],
};
const GOLDEN = {
  ...DAY,
  elevation: 19,
  side: 48,
  subject: { sun: 0xfff2dc, shade: 0xc0a4bc },
  place: { sun: 0xffe8c4, shade: 0xb49cbc },
  haze: 0xffdcb4,
  sky: [0xffdfae, 0xf8c5a8, 0x9fb8d8],
};
const BACKLIGHT = {
  ...GOLDEN,
  elevation: 13,
  side: 160,
  rim: 0.7,
  subject: { sun: 0xfff2d4, shade: 0xeed6d0 },
  place: { sun: 0xffe2b4, shade: 0xc8a4b0 },
  hazeDistance: 70,
  sky: [0xffdc9c, 0xf9b896, 0xc0a8cc],
};
const WINDOW = {
  ...DAY,
  elevation: 28,
  side: 52,
  softness: 0.06,
  subject: { sun: 0xfffcf6, shade: 0xc8b8c8 },
  place: { sun: 0xfffaf0, shade: 0xcdc0cc },
  haze: 0xf6ebdc,
};

export const LIGHTS = {
  day: DAY,
  golden: GOLDEN,
  backlight: BACKLIGHT,
  window: WINDOW,
  studio: { ...WINDOW, elevation: 34, side: 32 },
  shade: {
    ...DAY,
    elevation: 50,
    side: 30,
    softness: 0.12,
    subject: { sun: 0xfcfafa, shade: 0xd0c6d8 },
    place: { sun: 0xf2f2f6, shade: 0xcccade },
    sky: [0xf3f0e8, 0xd3e4ea, 0xa8cbe2],
  },
  silhouette: {
    ...BACKLIGHT,
    isSilhouette: true,
    elevation: 6,
    side: 171,
    rim: 0.35,
    subject: { sun: 0x5a3848, shade: 0x3c2840 },
    place: { sun: 0xf0a888, shade: 0x80587c },
    haze: 0xffb888,
    sky: [0xffd080, 0xf89070, 0x8868a8],
  },
  night: {
    ...DAY,
    isNight: true,
    elevation: 30,
    rim: 0.3,
    rimColor: 0xa8c0ff,
    subject: { sun: 0xffecd4, shade: 0x9888b4 },
    place: { sun: 0x9088a8, shade: 0x585888 },
    haze: 0x34386c,
    sky: [0x6c5088, 0x2c3468, 0x141c40],
  },
};

/** Aims a light `side` degrees round from the camera, toward the picture's right when positive. */
export function placeLight(name, camera, side = LIGHTS[name].side) {
  const light = LIGHTS[name];
  const bearing = Math.atan2(-camera.right.z, camera.right.x) + MathUtils.degToRad(side);
  const toSun = new Vector3().setFromSphericalCoords(1, MathUtils.degToRad(90 - light.elevation), bearing);
  return { ...light, name, side, toSun, sky: paintSky(light, toSun) };
}
