// Builds what a plan describes: its set, furniture, dressed people and the props in their hands.
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { Euler, MathUtils, Quaternion, Vector3 } from "three";
import { SIDES } from "../figure/bones.js";
import { bodyOf, dressFigure } from "../figure/figure.js";
import { chooseOutfit, STYLES } from "../figure/wardrobe/index.js";
import { armOf, createActor, stanceOf } from "../pose/actor.js";
import { holdProp } from "../pose/hands.js";
import { GROUND, OTHER_SIDE, spotOf } from "../pose/targets.js";
import { PROPS } from "../scenery/props/index.js";
import { solidBody } from "../scenery/solids.js";

const STYLE_FOR = {
  everyday: "casual",
  travel: "travel",
  city: "street",
  beach: "summer",
  gym: "sport",
  creator: "smart",
};
const BAREFOOT_SETS = ["shore", "palmCove", "dunes", "pool", "beachHuts", "yogaStudio"];

const LAWN_SETS = ["park", "garden", "meadow", "cityLawn", "lake"];
const LAWN = [0x9cc468, 0x4c8858];

const sceneryFile = (folder, key) => new URL(`../scenery/${folder}/${key}.js`, import.meta.url);

export async function loadScenery(folder, key) {
  if (!existsSync(sceneryFile(folder, key))) throw new Error(`"${key}" is not in scenery/${folder}`);
  return (await import(sceneryFile(folder, key))).default;
}

/** A steady number for a plan, so that its colours stay the same from one drawing to the next. */
const seedOf = ({ id, seed = 0 }) => createHash("sha1").update(id).digest().readUInt16BE() + seed;

function spotAt(things, text) {
  const [name, spot] = text.split(".");
  if (!things[name]) throw new Error(`"${text}" needs ${name} among the plan's things`);
  return spotOf(things[name], spot);
}

/** `at` is [x, z] on the ground, or from the middle of a spot along its owner's axes. */
function positionOn(surface, [x, z] = [0, 0]) {
  return new Vector3(x, 0, z).applyQuaternion(surface.thing?.rotation ?? new Quaternion()).add(surface.point);
}

async function placeThings(plan, palette) {
  const things = {};
  for (const [name, { is = name, on, at, turn = 0, isFlat, ...options }] of Object.entries(
    plan.things ?? {},
  )) {
    const model = PROPS[is] ? PROPS[is](options) : (await loadScenery("things", is))(options, palette);
    const surface = on ? spotAt(things, on) : GROUND;
    const [pitch, height] = model.lying ?? (isFlat ? [-90, model.solids[0].radius ?? 0.02] : [0, 0]);
    const fullTurn = turn + (surface.thing?.turn ?? 0);
    const rotation = new Quaternion().setFromEuler(
      new Euler(MathUtils.degToRad(pitch), MathUtils.degToRad(fullTurn), 0, "YXZ"),
    );
    const position = positionOn(surface, at).add(new Vector3(0, height, 0));
    things[name] = {
      ...solidBody(name, model, position, rotation),
      kind: is,
      turn: fullTurn,
      isProp: Boolean(PROPS[is]),
      isFlat,
    };
  }
  return things;
}

function placeOf(person, things, support) {
  const leanedOn = person.touch
    ?.map((text) => text.split(" ")[1])
    .find((target) => things[target?.split(".")[0]]);
  const wall = leanedOn && !person.at && !person.on ? spotAt(things, leanedOn) : undefined;
  const { x, z } = wall
    ? wall.point.clone().addScaledVector(wall.normal, 0.26)
    : positionOn(support, person.at);
  return {
    x,
    z,
    turn: person.turn ?? (stanceOf(person).kind === "sitting" ? (support.thing?.turn ?? 0) : 0),
  };
}

function dressFor(plan, person, slot, palette) {
  const style = person.wear ?? STYLE_FOR[plan.situation];
  if (!STYLES.includes(style)) throw new Error(`"${style}" is not a style; use ${STYLES.join(", ")}`);
  const stance = stanceOf(person);
  const needsPockets = SIDES.some((side) => armOf(person, side).with === "tucked");
  const hasLowKnees =
    Math.max(stance.L.lift, stance.R.lift, stance.L.out, stance.R.out) < 35 &&
    !person.leftLeg &&
    !person.rightLeg;
  const outfit = chooseOutfit({
    person: bodyOf(person.who).person,
    style,
    slot,
    needsPockets,
    seed: seedOf(plan),
    allowsSkirt:
      ["standing", "walking", "leaning"].includes(stance.kind) && hasLowKnees && !stance.air && !needsPockets,
    needsLongSleeves: Boolean(person.hasLongSleeves),
    isBarefoot:
      person.isBarefoot ??
      (BAREFOOT_SETS.includes(plan.set) || style === "yoga" || Boolean(person.on?.startsWith("bed"))),
    avoid: [
      typeof palette.wall === "function" ? palette.wall(0.13, 1.33, 0, 0.002) : palette.wall,
      palette.fabric,
      ...(LAWN_SETS.includes(plan.set) ? LAWN : []),
    ].map((color) => color & 0xffffff),
  });
  const isTied = plan.situation === "gym" || stance.rests?.includes("head");
  return dressFigure(person.who, outfit, [...(person.extras ?? []), ...(isTied ? ["tiedBack"] : [])]);
}

export async function buildStage(plan) {
  const set = await loadScenery("sets", plan.set);
  const lightName = plan.light ?? set.lights[0];
  const { meshes, palette } = set.build({
    variant: plan.variant ?? seedOf(plan) % 4,
    isNight: lightName === "night",
    things: Object.entries(plan.things ?? {}).map(([name, { is = name }]) => is),
  });
  const things = await placeThings(plan, palette);
  const props = {};
  const actors = plan.people.map((person, slot) => {
    const support = person.on ? spotAt(things, person.on) : GROUND;
    const actor = createActor(
      person,
      dressFor(plan, person, slot, palette),
      placeOf(person, things, support),
    );
    actor.support = support;
    for (const side of SIDES) {
      const { hold, color, open } = actor.arms[side];
      if (!hold) continue;
      if (!PROPS[hold]) throw new Error(`there is no prop "${hold}"; use ${Object.keys(PROPS).join(", ")}`);
      const name = props[hold] || things[hold] ? `${hold} in ${person.who}'s ${side} hand` : hold;
      // A second hand joins its owner's prop, not a partner's of the same kind.
      const otherArm = actor.arms[OTHER_SIDE[side]];
      if (props[hold] && otherArm.on === hold) otherArm.on = name;
      props[name] = Object.assign(holdProp(actor, side, name, PROPS[hold]({ color, open })), {
        kind: hold,
        isProp: true,
      });
    }
    return actor;
  });
  return {
    plan,
    set,
    lightName,
    palette,
    setMeshes: [meshes].flat(Infinity).filter(Boolean),
    things,
    props,
    actors,
    lens: new Vector3(),
  };
}
