import { settee } from "../pieces/upholstery.js";

export default ({ color }, { accent, wood }) => settee(0.9, 1, color ?? accent, wood);
