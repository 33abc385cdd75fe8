import { flatten, fromBall, liftOf, pointsOf, toBall } from "../space.js";
import * as bobs from "./bobs.js";
import * as curly from "./curly.js";
import { drapeStrands, trunkSurface } from "./drape.js";
import * as loose from "./loose.js";
import { curlPaint, strandPaint } from "./paint.js";
import * as short from "./short.js";
import * as tied from "./tied.js";

const STYLES = { ...bobs, ...curly, ...loose, ...short, ...tied };

/** Flattens the hair wherever it is deeper than one of the limits allows. */
function press(positions, limits) {
  return flatten(
    pointsOf(positions).map((point) => {
      const limit = Math.min(...limits.map((room) => room(point)));
      return liftOf(point) > limit ? fromBall(toBall(point).normalize(), limit) : point;
    }),
  );
}

/** A person's hair in head space. Each of `limits` gives the depth left at a point under something worn. */
export function hairMeshes(body, { isTied, hasHat, tucks, limits }) {
  const { hair } = body.person;
  const style = (isTied && hair.tied) || hair.style;
  if (tucks.length > 0 && !(style in loose))
    throw new Error(`${body.person.name} has no long, loose hair to tuck`);
  const parts = STYLES[style](body.person, { hasHat, tucks });
  const surface = parts.some(({ hanging }) => hanging) && trunkSurface(body);
  const paints = { strands: strandPaint(hair), curls: curlPaint(hair) };
  const seam = Symbol("hair");
  return parts.map(({ hanging, isCurl, isPlain, standsApart, ...part }, index) => ({
    paint: isPlain ? hair.color : paints[isCurl ? "curls" : "strands"],
    ...part,
    positions: press(part.positions, limits),
    soft: new Float32Array(part.positions.length / 3).fill(isCurl || isPlain ? 1 : 0.75),
    seam: standsApart ? undefined : seam,
    // Locks lie at three depths, so that neighbours overlap cleanly on a shoulder.
    drape: hanging ? drapeStrands({ ...hanging, surface, thickness: (index % 3) * 0.003 }) : undefined,
  }));
}
