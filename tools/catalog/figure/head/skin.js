// Paints the skin: one flat colour, with the face, any beard and the roots of the hair drawn on it.
import { smoothstep } from "../../draw/color.js";
import { beardPainter } from "./beard.js";
import { fill } from "./brush.js";
import { EXPRESSIONS } from "./expressions.js";
import { complexionPainter, featurePainter } from "./face.js";
import { rootPainter } from "./hair/paint.js";
import { withOwnSmile } from "./mouth.js";
import { jawline } from "./sculpt.js";
import { tonesOf } from "./tones.js";

/** The whole skin's paint. `look.gaze` and `look.view`, toward the lens, are unit vectors in the head's rest space. */
export function paintSkin(body, look) {
  if (!EXPRESSIONS[look.expression]) throw new Error(`no expression is named "${look.expression}"`);
  const { person, head } = body;
  const { skin } = person;
  const tones = tonesOf(person);
  const expression = withOwnSmile(EXPRESSIONS[look.expression], person.face);
  const complexion = complexionPainter(body, tones, expression);
  const beard = person.face.beard && beardPainter(body, expression);
  const features = featurePainter(body, tones, expression, look);
  const roots = rootPainter(person);
  const scale = 1 / head.unit;
  const lowest = head.origin.y + (head.chin - 34) * head.unit;

  return (restX, restY, restZ, pixelSize) => {
    if (restY < lowest) return skin;
    const x = restX * scale;
    const y = (restY - head.origin.y) * scale;
    const z = (restZ - head.origin.z) * scale;
    const px = pixelSize * scale;
    const underJaw = jawline(head, z) - y;
    const jawShadow = 0.7 * smoothstep(30, 4, underJaw) * smoothstep(-84, -56, z);
    const isFace = z > -35 && y < 60;
    let color = fill(skin, tones.shade, underJaw, px, jawShadow);
    if (isFace) color = complexion(color, x, y, px);
    if (beard && z > -72 && y < 0) color = beard(color, x, y, z, px);
    if (isFace) color = features(color, x, y, px);
    return roots(color, x, y, z, px);
  };
}
