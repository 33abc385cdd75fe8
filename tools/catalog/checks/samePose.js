// Two plans show the same pose when, turned or mirrored onto each other, no joint in frame differs by over 12 cm.
export const SAME_POSE_CM = 12;
const MOST_USES = 3;
const MIRRORED_JOINT = [0, 2, 1, 4, 3, 6, 5, 8, 7];

const mirrored = (pose) => MIRRORED_JOINT.map((joint) => pose[joint]).map(([x, ...rest]) => [-x, ...rest]);

/** The largest difference among joints in frame in either picture, after the best turn about the vertical. */
function turnedDistance(one, other) {
  const shown = one.flatMap((joint, i) => (joint[3] || other[i][3] ? [[joint, other[i]]] : []));
  let along = 0;
  let across = 0;
  for (const [[ax, , az], [bx, , bz]] of shown) {
    along += ax * bx + az * bz;
    across += az * bx - ax * bz;
  }
  const angle = Math.atan2(across, along);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let most = 0;
  for (const [[ax, ay, az], [bx, by, bz]] of shown)
    most = Math.max(most, Math.hypot(ax * cos + az * sin - bx, ay - by, az * cos - ax * sin - bz));
  return most;
}

/** Centimetres between two plans' poses: each person is matched with the nearest one left. */
export function poseDistance(people, others) {
  if (people.length !== others.length) return Infinity;
  const left = [...others];
  return Math.max(
    ...people.map((pose) => {
      const flipped = mirrored(pose);
      const distances = left.map((other) =>
        Math.min(turnedDistance(pose, other), turnedDistance(flipped, other)),
      );
      const least = Math.min(...distances);
      left.splice(distances.indexOf(least), 1);
      return least;
    }),
  );
}

/** `entries` are { plan, facts }. Returns the others that show one entry's pose. */
export const twinsOf = (entry, entries) =>
  entries.filter(
    (other) =>
      other.plan.id !== entry.plan.id && poseDistance(entry.facts.poses, other.facts.poses) <= SAME_POSE_CM,
  );

export function poseFaults(entry, entries) {
  const twins = twinsOf(entry, entries).map(({ plan }) => plan);
  const { subject, situation } = entry.plan;
  const neighbour = twins.find((twin) => twin.subject === subject && twin.situation === situation);
  if (neighbour) return [`it is the same pose as "${neighbour.title}"`];
  return twins.length < MOST_USES
    ? []
    : [`its pose is also used by ${twins.map(({ title }) => `"${title}"`).join(", ")}`];
}

export function countPoses(entries) {
  const different = [];
  for (const entry of entries) if (twinsOf(entry, different).length === 0) different.push(entry);
  return different.length;
}
