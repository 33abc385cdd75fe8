import { GLOW } from "../../draw/color.js";
import { box, cylinder, group, ring, rod } from "../../mesh/shapes.js";
import { block, pole } from "./joinery.js";

export const GEAR_BLACK = 0x34323e;

/** A three-legged stand whose mast ends at `height`. */
export const stand = (height, spread = 0.3, hub = 0.36) => [
  pole([0, hub * 0.6, 0], [0, height, 0], 0.011, GEAR_BLACK),
  [hub, (hub + height) / 2].map((y) => cylinder(0.02, 0.05, GEAR_BLACK, { at: [0, y, 0], sides: 10 })),
  [60, 180, 300].map((degrees) => {
    const [x, z] = [Math.sin, Math.cos].map((part) => part((degrees * Math.PI) / 180) * spread);
    return [
      pole([x, 0, z], [0, hub, 0], 0.009, GEAR_BLACK),
      rod([x * 0.45, hub * 0.55, z * 0.45], [0, hub * 0.62, 0], 0.005, GEAR_BLACK, { sides: 5 }),
    ];
  }),
];

/** A phone in a clamp, its screen toward +z. */
export const clampedPhone = (y) => [
  block([0.074, 0.152, 0.01], 0xe9e2dc, { at: [0, y, 0], round: 0.005 }),
  box([0.066, 0.142, 0.002], 0x8fb4cc | GLOW, { at: [0, y, 0.005] }),
  box([0.026, 0.03, 0.004], GEAR_BLACK, { at: [0.017, y + 0.053, -0.006] }),
  box([0.088, 0.03, 0.014], GEAR_BLACK, { at: [0, y - 0.01, -0.004] }),
  rod([0, y - 0.16, 0], [0, y - 0.01, -0.012], 0.007, GEAR_BLACK),
];

/** A studio microphone, upright about its own centre. */
export const microphone = (options) =>
  group(
    [
      cylinder(0.025, 0.09, GEAR_BLACK, { at: [0, -0.04, 0], sides: 12 }),
      box([0.056, 0.095, 0.056], 0xa9adb8, { at: [0, 0.04, 0], round: 0.026 }),
      ring(0.038, 0.004, GEAR_BLACK, { at: [0, -0.03, 0], turn: [90, 0, 0] }),
    ],
    options,
  );

/** A softbox on its stand, shining toward +z. */
export function softbox(height, options) {
  const head = [
    cylinder(0.08, 0.38, GEAR_BLACK, { top: 0.46, sides: 8, turn: [90, 0, 0], at: [0, 0, 0.16] }),
    cylinder(0.43, 0.01, 0xfffaf0 | GLOW, { sides: 8, turn: [90, 0, 0], at: [0, 0, 0.352] }),
    box([0.13, 0.13, 0.2], GEAR_BLACK, { at: [0, 0, -0.08], round: 0.02 }),
  ];
  return group([stand(height, 0.42, 0.5), group(head, { at: [0, height, 0.05], turn: [14, 0, 0] })], options);
}
