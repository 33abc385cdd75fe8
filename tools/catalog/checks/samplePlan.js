/** A plan with no faults, for tests to spoil one field at a time. */
export const samplePlan = (changes = {}, person = {}) => ({
  id: "hand_on_hip",
  file: "solo/city/standing.js",
  subject: "solo",
  situation: "city",
  position: "standing",
  title: "Hand on hip",
  set: "backdrop",
  people: [{ who: "kenji", left: "hip", ...person }],
  body: "Put one hand on your hip.",
  recipe: "Stand on one leg with a hand on your hip. Easier: stand on both.",
  expression: "Think of lunch.",
  capture: "Shoot on the smile.",
  frame: "Keep the arch behind.",
  mistake: "The elbow closes in; push it out.",
  keywords: "hip, easy",
  ...changes,
});
