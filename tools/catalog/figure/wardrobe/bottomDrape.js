// How trousers hang in a pose: clear of the fork, snug at the waist, and lying on a shin that isn't upright.
import { smoothstep } from "../../draw/color.js";

export function drapeBottom({ crotch, knee, hip, isWoman }, cut, { shinTipped, kneeFolded }) {
  const { topY, hemY } = cut;
  const isShort = hemY > knee.y;
  /** The air between the hem and the ankle. */
  const room = cut.knee && !isShort && !cut.gather ? (cut.cuff - 0.8) * knee.radius : 0;
  const forkDrop = !cut.knee ? 0 : isWoman ? 0.02 : 0.028;
  return {
    swell(x, y, z, facesUp) {
      const cinch = (cut.knee ? 0.003 : 0.001) * smoothstep(topY - 0.06, topY - 0.02, y);
      if (isShort) return (0.009 - 0.007 * facesUp) * smoothstep(hip.y, hemY - 0.03, y) - cinch;
      const collapse = room * (0.45 * shinTipped + 0.55 * facesUp) * smoothstep(knee.y - 0.06, hemY, y);
      // A calf folded level with its thigh would meet it in a ragged line, so it tucks under.
      const tuck =
        kneeFolded *
        smoothstep(0.02, 0.09, Math.abs(y - knee.y)) *
        smoothstep(0.34, 0.2, Math.abs(y - knee.y));
      return tuck * (y > knee.y ? 0.003 : -0.014) - collapse - cinch;
    },
    drop: (x, y) =>
      forkDrop * smoothstep(0.09, 0, x) * smoothstep(0.11, 0, Math.abs(y - crotch)) +
      0.5 * room * (1 - shinTipped) * smoothstep(knee.y, hemY, y),
    taut: (x, y) =>
      smoothstep(crotch - 0.13, crotch - 0.04, y) *
      smoothstep(topY - 0.03, topY - 0.07, y) *
      (0.3 + 0.7 * smoothstep(0.12, 0.05, x)),
  };
}
