import { createStore, deriveStore } from "./store";

/** The pose in the camera, and the set that it was picked from. Deleted poses drop out of both. */
export function createActivePose(findPose, customPosesById) {
  const choice = createStore({ id: null, ids: [] });

  const view = deriveStore([choice, customPosesById], ({ id, ids }) => {
    const pose = findPose(id);
    const set = pose ? ids.filter(findPose) : [];
    return { pose, set, position: set.indexOf(id) + 1, count: set.length };
  });

  function step(offset) {
    const { set, position, count } = view.get();
    if (count > 0) choice.set({ id: set[(position - 1 + offset + count) % count], ids: set });
  }

  return {
    view,
    controls: {
      choose: (id, ids) => choice.set({ id, ids: ids?.includes(id) ? ids : [id] }),
      next: () => step(1),
      previous: () => step(-1),
      clear: () => choice.set({ id: null, ids: [] }),
    },
  };
}
