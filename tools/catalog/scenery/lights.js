// `subject` and `place` hold the colours that multiply lit and shaded surfaces. `elevation` is in degrees.
import { MathUtils, Vector3 } from "three";
import { paintReflection, paintSky } from "./sky.js";

const DAY = {
  elevation: 42,
  side: 42,
  softness: 0,
  rim: 0,
  rimColor: 0xffe2b0,
  subject: { sun: 0xfffcf6, shade: 0xbdb2cc },
  place: { sun: 0xfffcf4, shade: 0xbcbcdc },
  haze: 0xd4eaf2,
  hazeDistance: 420,
  sky: [0xeef6ec, 0xa8dcec, 0x5aaee0],
  clouds: { lit: 0xfffdf6, belly: 0xd8e4f4, flatness: 1.15 },
  glow: 0xfff8dc,
};
const GOLDEN = {
  ...DAY,
  elevation: 19,
  side: 48,
  subject: { sun: 0xfff2dc, shade: 0xc0a4bc },
  place: { sun: 0xffeedc, shade: 0xc4b0d0 },
  haze: 0xf4dcd8,
  hazeDistance: 520,
  sky: [0xffd888, 0xffd8bc, 0x94b8f0],
  water: { dark: 0x4c9cbc, bright: 0xfff0d4, share: 0.45 },
  clouds: { lit: 0xfff2d8, belly: 0xf4b8a8, flatness: 1.6 },
  glow: 0xffeab0,
};
const BACKLIGHT = {
  ...GOLDEN,
  elevation: 13,
  side: 160,
  rim: 0.7,
  subject: { sun: 0xfff2d4, shade: 0xfff2ec },
  place: { sun: 0xffe8d4, shade: 0xe4c8d0 },
  haze: 0xffd4b8,
  hazeDistance: 190,
  sky: [0xffe09c, 0xfcbc98, 0xbca8d4],
  clouds: { lit: 0xf0a8a4, belly: 0xffecc4, flatness: 2.4 },
  water: { dark: 0x8c8cb8, bright: 0xffe4b8, share: 0.72 },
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
    place: { sun: 0xf8f6f6, shade: 0xd4d0e0 },
    sky: [0xf8f2e4, 0xcce6ee, 0x9ccae8],
    clouds: { lit: 0xfcfaf4, belly: 0xdce0ec, flatness: 1.4 },
  },
  silhouette: {
    ...BACKLIGHT,
    isSilhouette: true,
    elevation: 6,
    side: 171,
    rim: 0.35,
    subject: { sun: 0x5a3848, shade: 0x3c2840 },
    place: { sun: 0xe8a4a4, shade: 0x8c608c },
    haze: 0xf8a090,
    hazeDistance: 90,
    sky: [0xffd080, 0xf89070, 0x7860a8],
    clouds: { lit: 0xb86890, belly: 0xffb884, flatness: 3.2 },
    water: { dark: 0x80508c, bright: 0xffc488, share: 0.93 },
    glow: 0xffdc88,
  },
  night: {
    ...DAY,
    isNight: true,
    elevation: 30,
    rim: 0.3,
    rimColor: 0xa8c0ff,
    subject: { sun: 0xffecd4, shade: 0xac98bc },
    place: { sun: 0xd4b8c0, shade: 0x8078ac },
    // A near, dark haze makes the lamplight seem to fall away behind the subject.
    haze: 0x242c64,
    hazeDistance: 9,
    sky: [0x9c6498, 0x3c4080, 0x161e48],
    clouds: { lit: 0x44488a, belly: 0x6c5898, flatness: 3 },
  },
};

/** Aims a light `side` degrees round from the camera, toward the picture's right when positive. */
export function placeLight(name, camera, side = LIGHTS[name].side) {
  const light = LIGHTS[name];
  const bearing = Math.atan2(-camera.right.z, camera.right.x) + MathUtils.degToRad(side);
  const toSun = new Vector3().setFromSphericalCoords(1, MathUtils.degToRad(90 - light.elevation), bearing);
  return { ...light, name, side, toSun, sky: paintSky(light, toSun), reflect: paintReflection(light, toSun) };
}
