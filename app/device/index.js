import { camera } from "./camera";
import { files } from "./files";
import { haptics } from "./haptics";
import { location } from "./location";
import { photos } from "./photos";
import { share } from "./share";
import { storage } from "./storage";
import { system } from "./system";
import { wakeLock } from "./wakeLock";

/** The real devices. In a browser, Metro picks each one's `.web.js` twin. */
export const devices = { storage, files, camera, location, photos, share, haptics, system, wakeLock };
