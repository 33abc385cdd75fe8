import { createStore } from "./store";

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
  const {
    get: state,
    set,
    subscribe,
  } = createStore({ mount: null, live: false, failed: false, capabilities: null });
  let wanted = null;
  let taps = [];
  let mounts = 0;
  let takePicture = null;
  let exposure = null;
  let openTimer = null;
  let report = () => {};

  const publish = (changes) => set({ ...state(), ...changes });
  const isOpening = () => state().mount !== null && !state().live;

  function watchOpening() {
    clearTimeout(openTimer);
    if (isOpening()) openTimer = setTimeout(fail, OPEN_TIMEOUT_MS);
  }

  function open(setup) {
    publish({ mount: setup && { ...setup, id: ++mounts }, live: false, failed: false });
    watchOpening();
  }

  const reportFailure = (setup, reason) => report({ ...setup, picture: Promise.reject(new Error(reason)) });

  function dropTaps() {
    if (taps.length > 0) reportFailure(taps[0], "The camera closed");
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

  // The time-out is reported apart from the picture, so one that turns up late is saved as of its exposure.
  function expose(setup) {
    const picture = takePicture();
    exposure = picture;
    const timer = setTimeout(() => {
      reportFailure(setup, "The capture timed out");
      if (exposure === picture) abandonExposure();
    }, CAPTURE_TIMEOUT_MS);
    function finish() {
      clearTimeout(timer);
      if (exposure !== picture) return;
      exposure = null;
      advance();
    }
    picture.then(finish, finish);
    report({ ...setup, picture });
  }

  function advance() {
    if (exposure || isOpening()) return;
    const next = taps[0] ?? wanted;
    if (!sameSetup(next, state().mount)) open(next);
    else if (taps.length > 0) expose(taps.shift());
  }

  return {
    getState: state,
    subscribe,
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
      if (mount !== state().mount) return;
      takePicture = take;
      publish({ live: true, capabilities });
      watchOpening();
      advance();
    },
    broke(mount) {
      if (mount === state().mount) fail();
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
