export const OPEN_TIMEOUT_MS = 15_000;
export const CAPTURE_TIMEOUT_MS = 8_000;

const sameSetup = (a, b) => a?.facing === b?.facing && a?.mirrored === b?.mirrored;

/**
 * Decides which camera is open, and feeds it shutter taps one at a time. A setup is `{ facing, mirrored }`.
 *
 * A camera is never closed while it opens or exposes, or while taps wait for it: closing would lose the photo,
 * and in a browser would leave the stream running. So flipping or leaving takes effect after the taps before it.
 */
export function createCameraSession() {
  const listeners = new Set();
  let state = { mount: null, live: false, failed: false, capabilities: null };
  let wanted = null;
  let taps = [];
  let mounts = 0;
  let takePicture = null;
  let exposure = null;
  let openTimer = null;
  let report = () => {};

  function publish(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const isOpening = () => state.mount !== null && !state.live;

  function watchOpening() {
    clearTimeout(openTimer);
    if (isOpening()) openTimer = setTimeout(fail, OPEN_TIMEOUT_MS);
  }

  function open(setup) {
    publish({ mount: setup && { ...setup, id: ++mounts }, live: false, failed: false });
    watchOpening();
  }

  function dropTaps() {
    if (taps.length > 0) report({ ...taps[0], picture: Promise.reject(new Error("The camera closed")) });
    taps = [];
  }

  function fail() {
    clearTimeout(openTimer);
    exposure = null;
    dropTaps();
    publish({ mount: null, live: false, failed: true });
  }

  // A camera that lost one capture may refuse all later ones, so it is opened afresh.
  function abandonExposure() {
    exposure = null;
    open(taps[0] ?? wanted);
  }

  function expose(setup) {
    const taken = takePicture();
    exposure = taken;
    const picture = new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new Error("The capture timed out"));
        if (exposure === taken) abandonExposure();
        // A photo that turns up after all is still kept.
        taken.then(
          () => report({ ...setup, picture: taken }),
          () => {},
        );
      }, CAPTURE_TIMEOUT_MS);
      taken.then(resolve, reject).then(() => {
        clearTimeout(timer);
        if (exposure !== taken) return;
        exposure = null;
        advance();
      });
    });
    report({ ...setup, picture });
  }

  function advance() {
    if (exposure || isOpening()) return;
    const next = taps[0] ?? wanted;
    if (!sameSetup(next, state.mount)) open(next);
    else if (taps.length > 0) expose(taps.shift());
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** `listener({ facing, mirrored, picture })` runs at each exposure; `picture` is a promise. */
    onExposure(listener) {
      report = listener;
    },
    /** The camera to show once no tap needs another; null for none. */
    want(setup) {
      wanted = setup;
      advance();
    },
    tap(setup) {
      taps.push(setup);
      advance();
    },
    retry: advance,
    opened(mount, capabilities, take) {
      if (mount !== state.mount) return;
      takePicture = take;
      publish({ live: true, capabilities });
      watchOpening();
      advance();
    },
    broke(mount) {
      if (mount === state.mount) fail();
    },
    /** Waiting taps must not fire minutes later, at whatever the phone then points at. */
    leftApp: dropTaps,
    returnedToApp() {
      if (exposure) abandonExposure();
      else watchOpening();
    },
    close() {
      clearTimeout(openTimer);
      wanted = null;
      taps = [];
    },
  };
}
