import { createPoseIndex } from "./poseIndex";

// Half a frame, so that a keystroke or a scroll never waits long.
const SLICE_MS = 8;

/** Indexes the poses between other work, then calls `onDone(index)`. Returns a function that cancels it. */
export function buildIndexInSlices(poses, onDone) {
  let index;
  let added = 0;
  let timer = setTimeout(slice);

  function slice() {
    const deadline = performance.now() + SLICE_MS;
    index ??= createPoseIndex();
    while (added < poses.length && performance.now() < deadline) index.add(poses[added++]);
    if (added < poses.length) timer = setTimeout(slice);
    else onDone(index);
  }

  return () => clearTimeout(timer);
}
