import { tonesOf } from "../tones.js";
import { between, comb, outwardAt } from "./guides.js";
import { lock } from "./locks.js";
import { sheet } from "./sheet.js";

/** Two sheets that share their roots, with a line of scalp between them. `guides(sign)` gives each side's guides. */
export function parted(person, guides, locks, options) {
  const roots = Array.from({ length: 9 }, (_, row) => {
    const root = comb(between(guides(1), (row * 0.22) / (guides(1).length - 1)))(0);
    return root.addScaledVector(outwardAt(root), 0.8);
  });
  const line = lock(roots, { width: 2.2, depth: 0.8, taper: (t) => 1 - t * t });
  return [
    ...[1, -1].map((sign) => sheet(guides(sign), locks, options)),
    { ...line, paint: tonesOf(person).shade },
  ];
}
