/** Width over height of a phone's photo, held upright. */
export const PHONE_ASPECT = 3 / 4;
export const CROP_GUIDE_ASPECT = 4 / 5;
export const EXPOSURE_LIMIT = 2;

function centred(area, aspect, width) {
  const height = width / aspect;
  return { x: area.x + (area.width - width) / 2, y: area.y + (area.height - height) / 2, width, height };
}

/** The smallest rectangle of this shape that fills the area. */
export const coverRect = (area, aspect) => centred(area, aspect, Math.max(area.width, area.height * aspect));

/** The largest rectangle of this shape inside the area. */
export const containRect = (area, aspect) =>
  centred(area, aspect, Math.min(area.width, area.height * aspect));

/** The move and scale, about its centre, that make a view laid out at `from` appear at `to`. */
export const transformBetween = (from, to) => ({
  x: to.x + to.width / 2 - (from.x + from.width / 2),
  y: to.y + to.height / 2 - (from.y + from.height / 2),
  scale: to.width / from.width,
});

/** A screen point in the coordinates of a view laid out at `layout` and shown at `shown`; null if it misses. */
export function pointInView(point, shown, layout) {
  const x = (point.x - shown.x) / shown.width;
  const y = (point.y - shown.y) / shown.height;
  return x < 0 || x > 1 || y < 0 || y > 1 ? null : { x: x * layout.width, y: y * layout.height };
}

/** The lens in use at this zoom. `lenses` run from widest to longest. */
export const lensAt = (lenses, zoom) => lenses.filter((lens) => lens.zoom <= zoom).pop() ?? lenses[0];

export const zoomLabel = (zoom) => `${Number(zoom.toFixed(1))}×`;

export function exposureLabel(exposure) {
  const size = Math.abs(exposure).toFixed(1);
  return exposure === 0 ? size : `${exposure > 0 ? "+" : "−"}${size}`;
}
