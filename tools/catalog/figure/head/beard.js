// A beard is painted in three parts, each with its own density: the cheeks, the chin and the moustache.
import { darken, mix, smoothstep } from "../../draw/color.js";
import { arch, fill, stroke } from "./brush.js";
import { jawline } from "./sculpt.js";
import { scatter, smoothlyThrough } from "./space.js";

const HAIR_SPACING = 4.2;
const HAIR_LENGTH = 14;
/** The beard's upper edge over the mouth's height, by distance round the face. */
const CHEEK_LINE = smoothlyThrough([
  [0, 9],
  [32, 9],
  [48, 7],
  [68, 18],
  [84, 42],
  [92, 70],
]);

/** Short pen strokes in staggered columns, light and dark by turns. They fade out before they could shimmer. */
function hatch(under, { light, dark }, around, y, px) {
  const column = Math.floor(around / HAIR_SPACING);
  const along = y / HAIR_LENGTH + scatter(column);
  const row = Math.floor(along);
  const bend = arch((along - row - 0.5) / 0.42);
  const offset = around - (column + 0.5) * HAIR_SPACING - bend * 0.6 * Math.sign(around);
  return stroke(under, (column + row) & 1 ? light : dark, offset, bend, px, 0.5 * smoothstep(1.7, 0.7, px));
}

/** From 0 to 1 and back for each tuft, which breaks an edge into points of uneven length. */
function tufts(around, px) {
  const place = around / HAIR_SPACING;
  const tuft = Math.floor(place);
  return (1 - Math.abs(place - tuft - 0.5) * 2) * (0.3 + 0.7 * scatter(tuft)) * smoothstep(2, 1, px);
}

/** The shapes that follow the mouth as it smiles. Each gives how far inside it a point lies, with y from the lips. */
function shapesAround({ person, head }, { width, curl, gap }) {
  const corner = Math.max(21, width);
  const cornerY = curl * 0.7 + gap * 0.36;
  const top = head.nose - 13.5 - head.mouth;
  const lip = Math.min(top - 7, gap * 0.3 + person.face.lipFullness * 5.2);
  const reach = corner + 6;
  const bareWidth = corner + 2 + (person.face.beard.shaved ?? 0);
  const bareDepth = 15 + gap * 0.55 + cornerY;
  return {
    moustache(across, y) {
      const t = across / reach;
      const upper = cornerY + (top - cornerY) * arch(t) ** 0.55 - 1.5 * smoothstep(5, 0, across);
      const lower = lip + (cornerY + 1.5 - lip) * t * t;
      return Math.min(upper - y, y - lower, reach - across);
    },
    chin: (across, y) => reach + 2 - across - (y + 10) ** 2 * 0.0085,
    // Skin shows on each side of the tuft under the lip, which keeps a smile readable.
    pastLips(across, y) {
      const radius = Math.sqrt((across / bareWidth) ** 2 + (Math.min(0, y - cornerY) / bareDepth) ** 2);
      return (radius - 1) * 20 + 6 * smoothstep(10, 2, across);
    },
  };
}

export function beardPainter(body, expression) {
  const { person, head } = body;
  const { cheeks, chin, moustache, color = person.hair.color, sheen = person.hair.sheen } = person.face.beard;
  const pens = { light: sheen, dark: darken(color, 0.42) };
  const shapes = shapesAround(body, expression);
  // Thin hair over warm skin would mix to grey, so it is warmed.
  const warm = mix(darken(person.skin, 0.75), 0x642810, 0.45);
  const lay = (under, hair, inside, density, px) =>
    fill(
      under,
      mix(warm, hair, density ** 1.3),
      inside,
      Math.max(px, 0.8 + 14 * (1 - density) ** 3),
      density * (0.7 + 0.3 * smoothstep(0, 4, inside)),
    );

  return (under, x, y, z, px) => {
    const across = Math.abs(x);
    const up = y - head.mouth;
    const around = Math.atan2(x, z + 62) * 68;
    const aboveJaw = y - jawline(head, z);
    const fanned = around * (1 + up * 0.002);
    const points = tufts(fanned, px);
    const beard = Math.min(
      shapes.pastLips(across, up) + points,
      CHEEK_LINE(Math.abs(around)) - up + points * 2.5,
      aboveJaw + 10 + points * 2.5,
      z + 62 + Math.min(0, y + 40) * 0.25,
    );
    const isAhead = z > -30;
    const onLip = isAhead ? shapes.moustache(across, up) + points * 0.8 : -9;
    if (beard < -6 && onLip < -3) return under;
    const rounded = mix(mix(color, sheen, 0.22 * arch(x / 45)), pens.dark, 0.7 * smoothstep(9, -5, aboveJaw));
    const hair = hatch(rounded, pens, onLip > 0 ? x * (1.2 + up * 0.035) : fanned, y, px);
    let painted = lay(under, hair, beard, cheeks, px);
    if (isAhead) painted = lay(painted, hair, Math.min(beard, shapes.chin(across, up)), chin, px);
    return lay(painted, hair, onLip, moustache, px);
  };
}
