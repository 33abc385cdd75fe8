import { checked, groundCloth } from "../pieces/upholstery.js";

export default ({ length = 2, width = 1.6, color = 0xd9705c }) =>
  groundCloth([length, width], checked(0xfaf1e2, color, 0.11), 0xfaf1e2);
