const HOW_MANY = 8;

/** The catalog lists each built-in pose's look-alikes. A custom pose gets those that share most of its tags. */
export function similarTo(pose, poses) {
  if (pose.similar) return pose.similar.map((id) => poses.find((other) => other.id === id));
  const likeness = (other) =>
    4 * (other.subject === pose.subject) +
    2 * (other.bodyPosition === pose.bodyPosition) +
    (other.situation === pose.situation);
  return poses
    .filter((other) => other.id !== pose.id)
    .sort((a, b) => likeness(b) - likeness(a))
    .slice(0, HOW_MANY);
}
