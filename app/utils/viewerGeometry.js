import { clamp } from "./clamp";
import { PICTURE_SHAPE } from "./gridLayout";

export const PAGE_GAP = 20;

/** The largest size at which the whole of an item's picture fits the stage. */
export function fitPicture(item, stage) {
  const shape = item.width ? item.width / item.height : PICTURE_SHAPE;
  const width = Math.min(stage.width, stage.height * shape);
  return { width, height: width / shape };
}

/** How far a zoomed picture may move from the centre, along one side, before its edge comes into view. */
export function panLimit(pictureSide, stageSide, scale) {
  "worklet";
  return Math.max(0, (pictureSide * scale - stageSide) / 2);
}

/** The shift that keeps the spot under `focus` in place as the picture grows by `growth`. Measured from the centre. */
export function shiftAbout(focus, shift, growth) {
  "worklet";
  return focus - (focus - shift) * growth;
}

/** From 0 to 1, how far a downward drag has gone toward closing. */
export function dismissal(dragY, stage) {
  "worklet";
  return clamp(dragY / (stage.height / 2), 0, 1);
}
