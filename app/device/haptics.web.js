// A browser's vibration is too coarse for these, and logs an error before the first touch.
export const haptics = { tap() {}, tick() {}, thud() {} };
