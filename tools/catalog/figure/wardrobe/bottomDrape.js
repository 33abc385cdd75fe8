// How trousers hang in a pose: clear of the fork, snug at the waist, and lying on a shin that isn't upright.
import { smoothstep } from "../../draw/color.js";
import { hump } from "./drape.js";

export function drapeBottom({ crotch, knee, hip, isWoman }, cut, { shinTipped, kneeFolded, seated }) {
  const { topY, hemY } = cut;
  const isShort = hemY > knee.y;
  /** The air between the hem and the ankle. */
  const room = cut.knee && !isShort && !cut.gather ? (cut.cuff - 0.8) * knee.radius : 0;
  // Sitting takes up the slack, which would otherwise bag at the fork and gape at a short hem.
  const slack = 1 - seated;
  const forkDrop = (isWoman ? 0.02 : 0.028) * slack;
  const legSwell = (y, facesUp) => {
    if (isShort) return 0.009 * slack * smoothstep(hip.y, hemY - 0.03, y);
    const collapse = room * (0.45 * shinTipped + 0.55 * facesUp) * smoothstep(knee.y - 0.06, hemY, y);
    // A calf folded level with its thigh would meet it in a ragged line, so it tucks under.
    const tuck = kneeFolded * hump(Math.abs(y - knee.y) - 0.14, 0.14);
    return tuck * (y > knee.y ? 0.006 : -0.012) - collapse;
  };
  return {
    swell(x, y, z, facesUp) {
      const cinch = (cut.knee ? 0.003 : 0.001) * smoothstep(topY - 0.06, topY - 0.02, y);
      const inseam = 0.008 * slack * smoothstep(0.09, 0.04, x) * hump(y - crotch + 0.05, 0.09);
      return legSwell(y, facesUp) + inseam - cinch;
    },
    drop: (x, y) =>
      forkDrop * hump(x, 0.09) * hump(y - crotch, 0.11) +
      0.5 * room * (1 - shinTipped) * smoothstep(knee.y, hemY, y),
    taut: (x, y) =>
      smoothstep(crotch - 0.13, crotch - 0.04, y) *
      smoothstep(topY - 0.03, topY - 0.07, y) *
      (0.3 + 0.7 * smoothstep(0.12, 0.05, x)),
  };
}
