// Hand props by name. Each is (options) => { meshes, solids, grips }; `lying` is [pitch, height] when put down.
import * as accessories from "./accessories.js";
import * as food from "./food.js";
import * as gear from "./gear.js";
import * as products from "./products.js";
import * as sport from "./sport.js";

export const PROPS = { ...food, ...products, ...gear, ...sport, ...accessories };
