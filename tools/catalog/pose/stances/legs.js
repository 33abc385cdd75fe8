/** A leg's angles in degrees. Its `foot` is flat, toes, tip, heel, rests or air. */
export const leg = (lift, out, knee, foot = "flat", more = {}) => ({
  lift,
  out,
  knee,
  foot,
  toeOut: 9,
  ...more,
});
export const both = (one) => ({ L: one, R: one });
