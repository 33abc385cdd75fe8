import { assemble, upward } from "../pieces/joinery.js";
import { loadedBar } from "../pieces/weights.js";

export default ({ color }, { accent }) =>
  assemble(loadedBar(0.225, 0, color ?? accent), { bar: upward([0, 0.24, 0], [0.6, 0.004]) });
