import { groundCloth, kilim } from "../pieces/upholstery.js";

export default ({ length = 2.4, width = 1.7, color }, { accent, fabric }) =>
  groundCloth([length, width], kilim([length, width], 0xf3e7d3, color ?? accent, fabric), 0xf8f0e0);
