// How a top hangs in a pose: straight from the chest, bloused over a waistband, and sagging under a lifted arm.
import { smoothstep } from "../../draw/color.js";
import { hump } from "./drape.js";

function trunkSwell({ size, closeGirth, hungGirth }, cut, hangAt) {
  const { armpit, waist, isWoman } = size;
  const { tuckedAt, hemY } = cut;
  const chestY = armpit.y - 0.06;
  const gatheredAt = tuckedAt || (cut.gather && hemY + 0.04);
  const lowY = gatheredAt ? gatheredAt + 0.02 : hemY + 0.02;
  const looseness = Math.min(1, cut.hang * (isWoman ? 1.1 : 1.4));
  const radiusAt = (y, bearing) => {
    const close = closeGirth(y, bearing);
    return close + (hungGirth(y, bearing) - close) * hangAt(y);
  };
  return (x, y, z) => {
    if (y > armpit.y + 0.08) return 0;
    const bearing = Math.atan2(x, z - waist.z);
    const onFlank = Math.sin(bearing) ** 2;
    const takenIn = isWoman || !cut.sleeve ? 0 : 0.012 * onFlank * hump(y - chestY, 0.13);
    const slimming = takenIn * smoothstep(0, -0.025, size.pastArmhole(x, y));
    if (y > chestY) return -slimming;
    const fallen = Math.min(1, (chestY - y) / (chestY - lowY));
    const plumb = radiusAt(chestY, bearing) * (1 - fallen) + radiusAt(lowY, bearing) * fallen;
    // Front and back move least, since hair and chair backs lie there.
    const straightening = Math.max(0, plumb - radiusAt(y, bearing)) * (0.4 + 0.6 * onFlank);
    const flutes = 0.003 * Math.cos(bearing * 9) * fallen;
    const fullness = (tuckedAt ? 0.013 : 0.006) * fallen;
    const released = gatheredAt ? smoothstep(gatheredAt - 0.003, gatheredAt + 0.022, y) : 1;
    return (straightening + flutes + fullness) * looseness * released - slimming;
  };
}

function sleeveSwell({ arm, isWoman }, cut, { elbowBent, armRaised, sign }) {
  const end = cut.sleeve * arm.length;
  const bandStart = end - cut.band;
  return (x, y, z, facesUp) => {
    const along = arm.along(x, y, z);
    const loose = cut.band ? smoothstep(bandStart, bandStart - 0.03, along) : 1;
    const depth = along < arm.bend ? 0.01 + 0.01 * armRaised * (1 - along / arm.bend) : 0.01;
    const sag = facesUp < 0 ? depth * facesUp * facesUp : 0;
    const bunching = Math.max(
      elbowBent * hump(along - arm.bend, 0.14),
      0.5 * hump(along - bandStart + 0.04, 0.1),
    );
    const ripple = 0.6 + Math.sin((along + sign * 0.45 * arm.beside(x, y, z)) * 105);
    const puff = cut.gather ? 0.005 * hump(along - bandStart + 0.025, 0.06) : 0;
    // Bones pad out the cap of a hanging arm, and wring the root of a raised one thin.
    const cap =
      (0.007 * armRaised - (isWoman ? 0 : 0.007 * (1 - armRaised))) *
      hump(along - 0.04 - 0.05 * armRaised, 0.1);
    const roll = cut.isRolled ? 0.004 * (1 - loose) : 0;
    return (sag + puff + (end > arm.bend ? 0.0028 * bunching * ripple : 0)) * loose + roll + cap;
  };
}

const STILL = { swell: () => 0, drop: () => 0, taut: () => 0 };

export function drapeTop(form, cut, hangAt, posture) {
  if (!cut.hang || cut.isUnderJacket) return STILL;
  const { size } = form;
  const { shoulder, armpit, waist } = size;
  const trunk = trunkSwell(form, cut, hangAt);
  if (!cut.sleeve) return { ...STILL, swell: trunk };
  const sleeve = sleeveSwell(size, cut, posture);
  const hasFreeHem = !cut.tuckedAt && !cut.gather && !cut.gap;
  // A lap holds the front of the hem up.
  const tail = hasFreeHem ? (cut.collar === "pointed" ? 0.026 : 0.012) * (1 - posture.seated) : 0;
  return {
    swell(x, y, z, facesUp) {
      const past = size.pastArmhole(x, y);
      return past > 0 ? sleeve(x, y, z, facesUp) * smoothstep(0, 0.07, past) : trunk(x, y, z);
    },
    drop: (x, y, z) => (z > waist.z ? tail * hump(x, 0.16) * smoothstep(cut.hemY + 0.14, cut.hemY, y) : 0),
    taut: (x, y) =>
      posture.armRaised * smoothstep(0.15, 0.08, Math.hypot(x - shoulder.x, y - (shoulder.y + armpit.y) / 2)),
  };
}
