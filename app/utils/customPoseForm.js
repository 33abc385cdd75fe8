import { STEP_KEYS } from "./tags";
import { tidyText, tidyTitle } from "./validation";

const stepsFrom = (textOf) => Object.fromEntries(STEP_KEYS.map((key) => [key, textOf(key)]));

/** A pose needs all three tags, so an unguided shot starts from the commonest ones. */
export function formFromShot(shot) {
  return {
    title: shot.title,
    subject: shot.subject ?? (shot.isSelfie ? "selfie" : "solo"),
    situation: shot.situation ?? "everyday",
    bodyPosition: shot.bodyPosition ?? "standing",
    steps: stepsFrom(() => ""),
    extraSteps: [],
    recipePhotographer: "",
    recipeSubject: "",
  };
}

export function formFromPose(pose) {
  const { title, subject, situation, bodyPosition, steps, recipePhotographer, recipeSubject } = pose;
  const extraSteps = pose.extraSteps.map((text) => ({ text }));
  return { title, subject, situation, bodyPosition, steps, extraSteps, recipePhotographer, recipeSubject };
}

export function poseFromForm(form) {
  return {
    ...form,
    title: tidyTitle(form.title),
    steps: stepsFrom((key) => tidyText(form.steps[key])),
    extraSteps: form.extraSteps.map(({ text }) => tidyText(text)),
    recipePhotographer: tidyText(form.recipePhotographer),
    recipeSubject: tidyText(form.recipeSubject),
  };
}
