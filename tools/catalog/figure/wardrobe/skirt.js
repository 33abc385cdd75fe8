// A skirt for standing and walking: it flares from the hips, and the legs push it aside.
import { Vector3 } from "three";
import { darken, region, smoothstep } from "../../draw/color.js";
import { BONE, BONES, SIDES } from "../bones.js";
import { between, waistline } from "./bottoms.js";
import { loft } from "./loft.js";
import { printOf } from "./prints.js";

const AROUND = 88;
const RINGS = 24;
const FLUTES = 11;
const UP = new Vector3(0, 1, 0);
export const SKIRTS = {
  sundress: { belowKnee: 0.04, flare: 0.17 },
  midiSkirt: { belowKnee: 0.15, flare: 0.12 },
};

/** Unevenly spaced flutes, from -1 in a hollow to 1 on a crest. */
const flute = (bearing) => Math.sin(FLUTES * bearing + 1.3 * Math.sin(3 * bearing + 1));

function nearestWeights({ mesh, close }, [x, y, z]) {
  let [nearest, least] = [0, Infinity];
  for (let i = 0; i < close.length; i += 3) {
    if (Math.abs(close[i + 1] - y) > 0.03) continue;
    const distance = (close[i] - x) ** 2 + (close[i + 1] - y) ** 2 + (close[i + 2] - z) ** 2;
    if (distance < least) [nearest, least] = [i / 3, distance];
  }
  return mesh.weights.subarray(nearest * BONES.length, (nearest + 1) * BONES.length);
}

/** Balls that enclose the posed legs down to the hem. */
function legBalls({ at }, { leg, knee, hip }, hemY) {
  const balls = [];
  for (const side of SIDES)
    for (let along = 0.04; along < hip.y - hemY + 0.03; along += 0.03) {
      const [from, to, share] =
        along < leg.bend
          ? ["thigh", "shin", along / leg.bend]
          : ["shin", "foot", (along - leg.bend) / (leg.length - leg.bend)];
      const centre = at[BONE[from + side]].clone().lerp(at[BONE[to + side]], share);
      balls.push({
        centre,
        radius: knee.radius * (1.45 + 0.45 * smoothstep(leg.bend, 0.2, along) * smoothstep(0, 0.25, along)),
      });
    }
  return balls;
}

/** How far along a ray the last ball ends. */
function reachOf(balls, origin, direction) {
  const offset = new Vector3();
  let reach = 0;
  for (const { centre, radius } of balls) {
    const along = offset.subVectors(centre, origin).dot(direction);
    const inside = radius * radius - offset.lengthSq() + along * along;
    if (inside > 0) reach = Math.max(reach, along + Math.sqrt(inside));
  }
  return reach;
}

function drapeOver({ positions }, balls) {
  let above = new Array(AROUND).fill(0);
  for (let ring = 0; ring < RINGS; ring++) {
    const points = above.map((_, k) => new Vector3().fromArray(positions, (ring * AROUND + k) * 3));
    const centre = points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(AROUND);
    const radii = points.map((point) => point.sub(centre).length());
    let pushes = points.map((point, k) =>
      Math.max(above[k] * 0.92, reachOf(balls, centre, point.normalize()) - radii[k]),
    );
    // Cloth spans from one leg to the next like a tent, so each push spreads to its neighbours.
    for (let round = 0; round < 24; round++)
      pushes = pushes.map((push, k, all) => Math.max(push, (all.at(k - 1) + all[(k + 1) % AROUND]) / 2));
    points.forEach((point, k) =>
      point
        .multiplyScalar(radii[k] + pushes[k])
        .add(centre)
        .toArray(positions, (ring * AROUND + k) * 3),
    );
    above = pushes;
  }
}

/** Flings a posed skirt out from the hips. Its hem rises in waves and trails behind the turn. */
function twirl({ positions }, { at }) {
  const hips = at[BONE.thighL].clone().lerp(at[BONE.thighR], 0.5);
  const [point, outward] = [new Vector3(), new Vector3()];
  for (let i = 0; i < positions.length; i += 3) {
    const bearing = ((i / 3) * 2 * Math.PI) / AROUND;
    const loose = Math.max(0, 0.06 - point.fromArray(positions, i).sub(hips).y);
    const billow = 0.13 * Math.sin(6 * bearing + Math.sin(2 * bearing)) + 0.1 * Math.sin(bearing);
    const swing = 0.2 + (0.3 + billow) * smoothstep(0, 0.55, loose);
    point.addScaledVector(outward.copy(point).setY(0).normalize(), loose * Math.sin(swing));
    point.y += loose * swing ** 2 * 0.8;
    point
      .applyAxisAngle(UP, 2.2 * loose ** 2)
      .add(hips)
      .toArray(positions, i);
  }
}

function paintSkirt(choice, { waist }, topY, hemY) {
  const print = printOf(choice);
  return (x, y, z, pixel) => {
    if (y > topY - 0.028) return region(darken(choice.color, 0.12), 1);
    const bearing = Math.atan2(x, z - waist.z);
    const color = print(bearing * (0.15 + (topY - y) * 0.12), y, pixel);
    const drop = (topY - y) / (topY - hemY) + 0.15 * Math.sin(bearing * 5);
    return flute(bearing) < -1.03 + 0.16 * drop ? darken(color, 0.2) : color;
  };
}

/** Returns the skirt's meshes, and what it covers. */
export function skirt(form, choice, isTwirling) {
  const { size, closeGirth } = form;
  const { belowKnee, flare } = SKIRTS[choice.kind];
  const topY = waistline(size);
  const hemY = size.knee.y - belowKnee;
  const widest = new Array(AROUND).fill(0);
  const mesh = loft(RINGS, AROUND, (ring, k, weights) => {
    const y = topY - (topY - hemY) * (Math.max(0, ring - 1) / (RINGS - 2)) ** 1.25;
    const bearing = (-k * 2 * Math.PI) / AROUND;
    const drop = Math.max(0, size.hip.y + 0.04 - y);
    widest[k] = Math.max(widest[k], closeGirth(Math.max(y, size.crotch + 0.03), bearing));
    const radius = widest[k] + (ring === 0 ? -0.01 : 0.007) + drop * (flare + 0.035 * flute(bearing));
    const place = [radius * Math.sin(bearing), y, size.waist.z + radius * Math.cos(bearing)];
    const free = smoothstep(topY - 0.015, size.hip.y, y);
    if (free < 1)
      nearestWeights(form, place).forEach((weight, bone) => (weights[bone] = weight * (1 - free)));
    const onLegs = 0.6 * smoothstep(0, 0.25, drop);
    const onLeft = 0.5 + 0.5 * Math.sin(bearing);
    weights[BONE.pelvis] += free * (1 - onLegs);
    weights[BONE.thighL] += free * onLegs * onLeft;
    weights[BONE.thighR] += free * onLegs * (1 - onLeft);
    return place;
  });
  const drape = (posed, skeleton) => {
    drapeOver(posed, legBalls(skeleton, size, hemY));
    if (isTwirling) twirl(posed, skeleton);
  };
  return {
    meshes: [{ ...mesh, garment: "skirt", paint: paintSkirt(choice, size, topY, hemY), drape }],
    covers: between(size, topY, hemY + 0.2),
  };
}
