import { ears } from "./ears.js";
import { glasses, sunglasses } from "./eyewear.js";
import { hairMeshes } from "./hair/index.js";
import { HATS, roomUnderHat } from "./hats.js";
import { headphones, roomUnderBand } from "./headphones.js";
import { wear } from "./space.js";

export { sculptHead } from "./sculpt.js";
export { paintSkin } from "./skin.js";

const TUCKS = { tuckedLeft: 1, tuckedRight: -1 };
export const EXTRAS = [
  ...Object.keys(HATS),
  "sunglasses",
  "glasses",
  "headphones",
  "tiedBack",
  ...Object.keys(TUCKS),
];

const made = new Map();

function makeHead(body, extras) {
  const has = (extra) => extras.includes(extra);
  const { accent } = body.person;
  const hat = HATS[extras.find((extra) => extra in HATS)];
  const limits = [hat && roomUnderHat, has("headphones") && roomUnderBand].filter(Boolean);
  const tucks = extras.flatMap((extra) => TUCKS[extra] ?? []);
  return [
    hairMeshes(body, { isTied: has("tiedBack"), hasHat: Boolean(hat), tucks, limits }),
    ears(body),
    hat?.(accent),
    has("glasses") && glasses(body),
    has("sunglasses") && sunglasses(body),
    has("headphones") && headphones(accent),
  ]
    .flat()
    .filter(Boolean)
    .map((mesh) => wear(body, mesh));
}

/** Hair, ears and what is worn on the head, as weighted meshes at rest. */
export function headMeshes(body, extras) {
  const unknown = extras.find((extra) => !EXTRAS.includes(extra));
  if (unknown) throw new Error(`no extra is named "${unknown}"`);
  const key = [body.person.name, ...extras].join();
  if (!made.has(key)) made.set(key, makeHead(body, extras));
  return made.get(key);
}
