// Dresses a body in layers. Whatever a layer hides is cut away, so nothing can poke through in any pose.
import { bottom, waistline } from "./bottoms.js";
import { sew, skinShowing } from "./cloth.js";
import { formOf } from "./form.js";
import { chooseOutfit } from "./outfits.js";
import { shoes } from "./shoes.js";
import { skirt, SKIRTS } from "./skirt.js";
import { top } from "./tops.js";

export { STYLES } from "./looks.js";
export { chooseOutfit };

/** The outfit's pieces, outermost first. */
function layersOf(body, form, outfit, isTwirling) {
  const { size } = form;
  const isSkirt = outfit.bottom?.kind in SKIRTS;
  if (isTwirling && !isSkirt) throw new Error(`${body.person.name} has no skirt to twirl`);
  const isTucked = isSkirt || outfit.isTucked;
  const lower =
    outfit.bottom && (isSkirt ? skirt(form, outfit.bottom, isTwirling) : bottom(size, outfit.bottom));
  const upper = top(form, outfit.top, {
    tuckedAt: isTucked ? waistline(size) : 0,
    isUnderJacket: Boolean(outfit.jacket),
  });
  return [
    outfit.jacket && top(form, outfit.jacket),
    ...(isTucked ? [lower, upper] : [upper, lower]),
    outfit.shoes && shoes(body, outfit.shoes, lower?.hemRadius),
  ].filter(Boolean);
}

/** Returns the worn meshes, the skin that is left showing, and how far the soles lift the feet. */
export function dress(body, outfit = chooseOutfit({ person: body.person }), { isTwirling } = {}) {
  const form = formOf(body);
  const layers = layersOf(body, form, outfit, isTwirling);
  return {
    meshes: layers.flatMap((piece, depth) => piece.meshes ?? sew(form, piece, layers.slice(0, depth))),
    bare: skinShowing(body, layers),
    sole: layers.at(-1).sole ?? 0,
  };
}
