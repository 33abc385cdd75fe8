import { groundCloth, striped } from "../pieces/upholstery.js";

export default ({ length = 1.9, width = 0.95, color }, { accent }) =>
  groundCloth([length, width], striped(0xfdf7ec, color ?? accent, 0.22), 0xfdf7ec);
