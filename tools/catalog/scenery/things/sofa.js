import { settee } from "../pieces/upholstery.js";

export default ({ length = 2, color }, { fabric, wood }) =>
  settee(length, length > 2.2 ? 3 : 2, color ?? fabric, wood);
