import { region } from "../../draw/color.js";
import { ball, box, cylinder, group, ring, rod, tube } from "../../mesh/shapes.js";
import { times } from "../pieces/chance.js";
import { along, assemble, block, bothSides, bulk, feltAs, pole, upward } from "../pieces/joinery.js";
import { GEAR_BLACK } from "../pieces/stands.js";
import { plate, STEEL } from "../pieces/weights.js";

const LEATHER = 0x8a5638;

const wheel = (x, paint) =>
  feltAs(
    bulk([0.6, 0.6, 0.04], [x, 0.34, 0]),
    group(
      [
        ring(0.322, 0.018, 0xeadcc0),
        ring(0.3, 0.009, STEEL),
        times(8, (i) =>
          rod([-0.3, 0, 0], [0.3, 0, 0], 0.002, 0x8a8c98, { turn: [0, 0, i * 22.5], sides: 4, ink: "none" }),
        ),
        ball(0.025, STEEL, { sides: 8 }),
        tube(
          along(0.7, 2.9, 6, (angle) => [Math.cos(angle) * 0.36, Math.sin(angle) * 0.36, 0]),
          0.012,
          paint,
        ),
      ],
      { at: [x, 0.34, 0] },
    ),
  );

export default ({ color }, { accent }) => {
  const paint = color ?? accent;
  const [crank, seat, head, neck] = [
    [-0.1, 0.29, 0],
    [-0.25, 0.8, 0],
    [0.36, 0.84, 0],
    [0.4, 0.7, 0],
  ];
  const weave = (x, y) => region(0xd8b078, Math.floor(y / 0.03) & 1);
  return assemble(
    [
      wheel(-0.54, paint),
      wheel(0.54, paint),
      [
        [crank, seat],
        [crank, neck],
        [[-0.23, 0.74, 0], head],
      ].map(([from, to]) => pole(from, to, 0.017, paint)),
      bothSides((side) => [
        [crank, seat].map((joint) => rod(joint, [-0.54, 0.34, side * 0.04], 0.009, paint)),
        rod(neck, [0.54, 0.34, side * 0.04], 0.012, paint),
        rod(crank, [-0.1 + side * 0.11, 0.29 - side * 0.11, side * 0.07], 0.008, STEEL),
        box([0.07, 0.02, 0.08], GEAR_BLACK, { at: [-0.1 + side * 0.11, 0.29 - side * 0.11, side * 0.11] }),
        rod([0.31, 1.02, side * 0.17], [0.31, 1.02, side * 0.29], 0.016, LEATHER),
      ]),
      plate(0.09, 0.01, STEEL, { at: [-0.1, 0.29, 0.03] }),
      rod(neck, head, 0.021, paint),
      pole(head, [0.31, 1.02, 0], 0.012, STEEL),
      pole([0.31, 1.02, -0.28], [0.31, 1.02, 0.28], 0.013, STEEL),
      rod(seat, [-0.275, 0.89, 0], 0.011, STEEL),
      block([0.25, 0.05, 0.14], LEATHER, { at: [-0.27, 0.9, 0], round: 0.024 }),
      rod([-0.2, 0.3, -0.02], [-0.28, 0, -0.18], 0.007, STEEL),
      feltAs(bulk([0.26, 0.2, 0.26], [0.54, 0.86, 0]), [
        cylinder(0.115, 0.2, weave, { top: 0.15, at: [0.54, 0.86, 0] }),
      ]),
    ],
    { saddle: upward([-0.27, 0.925, 0], [0.07, 0.03]), bars: upward([0.31, 1.035, 0], [0.004, 0.25]) },
  );
};
