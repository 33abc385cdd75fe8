export const SUBJECTS = ["solo", "couple", "group", "selfie"];
export const SITUATIONS = ["everyday", "travel", "city", "beach", "gym", "creator"];
export const BODY_POSITIONS = ["standing", "sitting", "leaning", "walking", "lying", "kneeling"];
export const SHOT_TYPES = ["portrait", "full-body", "half-body", "close-up", "detail", "product"];
export const STEP_KEYS = ["composition", "light", "body", "expression", "capture"];
export const COUNTDOWNS = [0, 3, 10];
export const GUIDES = ["off", "thirds", "center", "crop45"];

const LABELS = {
  beach: "Beach/resort",
  gym: "Gym/fitness",
  creator: "Creator/product",
  "full-body": "Full body",
  "half-body": "Half body",
  crop45: "4:5",
};

export const labelOf = (value) => LABELS[value] ?? value[0].toUpperCase() + value.slice(1);
