// The light of a scene, in a photographer's words.

function bearing({ lightSide, view }, people) {
  const angle = Math.abs(lightSide);
  const isOwnPhone = view === "selfie" || view === "reflected";
  const them = isOwnPhone ? "you" : "them";
  if (angle > 125) return `behind ${them}`;
  if (angle > 70)
    return isOwnPhone
      ? "directly to one side of you"
      : `side-on, from your ${lightSide > 0 ? "right" : "left"}`;
  if (isOwnPhone) return `ahead of ${people > 1 ? "you all" : "you"} and off to one side`;
  return `over your ${lightSide > 0 ? "right" : "left"} shoulder`;
}

export function lightSource(facts, people) {
  const from = bearing(facts, people);
  const { isIndoors } = facts.place;
  return {
    day: isIndoors ? `Bright daylight ${from}.` : `Mid-morning sun ${from}.`,
    golden: `Low, warm sun ${from}.`,
    backlight: `Low sun ${from}, rimming the hair.`,
    silhouette: `Setting sun ${from}.`,
    shade: `Open shade, with the brightest sky ${from}.`,
    window: `A window ${from}, room lights off.`,
    studio: `One soft lamp ${from}, above head height.`,
    night: `A ${isIndoors ? "warm lamp" : "street lamp or lit window"} ${from}.`,
  }[facts.light];
}

export function lightStep(facts, people) {
  if (facts.light === "silhouette")
    return `${lightSource(facts, people)} Tap the sky so that ${people > 1 ? "bodies go" : "the body goes"} dark, and keep gaps between the limbs.`;
  const face = people > 1 ? "the faces" : "the face";
  const meter = facts.crop === "hands" ? "the hands" : facts.showsFace ? face : "the clothes";
  const tip = facts.light === "night" ? "Brace the phone and keep still." : facts.place.tip;
  return `${lightSource(facts, people)} Expose for ${meter}. ${tip}`;
}
