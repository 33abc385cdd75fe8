import { files } from "./files";
import { haptics } from "./haptics";
import { location } from "./location";
import { photos } from "./photos";
import { share } from "./share";
import { storage } from "./storage";
import { system } from "./system";

/** The real devices. In a browser, Metro picks each one's `.web.js` twin. */
export const devices = { storage, files, location, photos, share, haptics, system };
