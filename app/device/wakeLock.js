import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// A browser may refuse, on low battery for one. The screen then dims as it normally would.
const refused = () => {};

export const wakeLock = {
  /** Keeps the screen on until the returned function is called. */
  hold() {
    const held = activateKeepAwakeAsync();
    held.catch(refused);
    return () => void held.then(() => deactivateKeepAwake()).catch(refused);
  },
};
