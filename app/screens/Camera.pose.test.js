import { screen } from "@testing-library/react-native";
import catalog from "../../assets/poses/catalog.json";
import { launch, seedShots } from "../data/testing";
import { createStandIns } from "../device/standIns";
import { createCameraStandIn } from "../device/standIns/camera";
import { LEANING, openCameraWithPose, savedShots, shootOpenPose } from "../testing/camera";
import { renderApp } from "../testing/renderApp";
import { tap, tapId } from "../testing/user";
import { STEP_KEYS } from "../utils/tags";

const step = () => screen.getByTestId("step-text");
const expectFlip = (kind, scaleX) =>
  expect(screen.getByTestId(`pose-${kind}`)).toHaveStyle({ transform: [{ scaleX }] });

async function openCameraWithCustomPose({ steps, extraSteps = [], mirrored = false }) {
  const devices = createStandIns();
  const [shot] = await seedShots(devices, [{ mirrored }]);
  const { id } = await (
    await launch(devices)
  ).createCustomPose(shot.id, {
    ...{ title: "Mine", subject: "selfie", situation: "city", bodyPosition: "sitting" },
    ...{ recipePhotographer: "", recipeSubject: "", extraSteps },
    steps: { ...Object.fromEntries(STEP_KEYS.map((key) => [key, ""])), ...steps },
  });
  await renderApp({ devices, route: "Poses" });
  await tapId(`pose-tile-${id}`);
  await shootOpenPose();
}

test("the card opens on step 1, pages through all five, and folds", async () => {
  await openCameraWithPose();
  expect(screen.getByRole("button", { name: "Previous step" })).toBeDisabled();
  for (const key of STEP_KEYS) {
    expect(step()).toHaveTextContent(LEANING.steps[key]);
    await tap("Next step");
  }
  await tap("Previous step");
  await tap("Step 4 of 5: Expression");
  expect(screen.queryByTestId("step-text")).toBeNull();
});

test("next and previous stay within the set, each from step 1, and never restart the camera", async () => {
  const [first, second, third] = catalog;
  const { camera } = await openCameraWithPose(first.id, [first.id, second.id, third.id]);
  const preview = screen.getByTestId("stand-in-preview");
  await tap("Next step");
  await tap("Next pose");
  expect(step()).toHaveTextContent(second.steps.composition);
  await tap("Previous pose");
  await tap("Previous pose");
  expect(screen.getByTestId("active-pose")).toHaveTextContent(third.title);
  expect(screen.getByText("Pose 3 of 3")).toBeOnTheScreen();

  await tap("Clear pose");
  expect(screen.getByRole("button", { name: "Pick a pose" })).toBeOnTheScreen();
  expect([screen.getByTestId("stand-in-preview") === preview, camera.mounted]).toEqual([true, 1]);
});

test("picking another pose starts from the chips that found this one", async () => {
  await renderApp();
  await tap("Pick a pose");
  await tapId("picker-bodyPosition-leaning");
  await tapId(`picker-tile-${LEANING.id}`);
  await tap(`${LEANING.title}. Pick another pose`);
  expect(screen.getByTestId("picker-bodyPosition-leaning")).toBeSelected();
});

test("the recipe opens over the live camera, and its reference opens fullscreen with the camera off", async () => {
  const { camera } = await openCameraWithPose();
  await tap("Recipe");
  expect(screen.getByText(LEANING.recipePhotographer)).toBeOnTheScreen();
  expect(screen.getByText(LEANING.recipeSubject)).toBeOnTheScreen();
  expect(camera.mounted).toBe(1);
  await tap("Show the reference fullscreen");
  expect(screen.getByTestId("viewer-title")).toHaveTextContent(LEANING.title);
  expect(camera.mounted).toBe(0);
});

test("a phone with one lens has no pills, and its recipe and shutter work at 1×", async () => {
  const camera = createCameraStandIn({ lenses: [], zoom: { min: 1, max: 8, exact: true } });
  const devices = await openCameraWithPose(LEANING.id, [LEANING.id], createStandIns({ camera }));
  expect(screen.queryByTestId("lens-pills")).toBeNull();
  await tap("Recipe");
  expect(screen.getByText(LEANING.recipePhotographer)).toBeOnTheScreen();
  await tap("Close");
  await tapId("shutter");
  expect([camera.taken[0].zoom, (await savedShots(devices)).length]).toEqual([1, 1]);
});

test("the reference flips with a mirrored preview, small, enlarged and as an outline", async () => {
  await openCameraWithPose();
  expectFlip("thumbnail", 1);
  await tap("Flip camera");
  expectFlip("thumbnail", -1);
  await tap("Enlarge the reference");
  expectFlip("reference", -1);
  await tap("Outline");
  expectFlip("outline", -1);
  await tap("Mirror: On");
  expectFlip("outline", 1);
});

test("a custom pose skips empty steps, adds its extra ones, and has no outline", async () => {
  await openCameraWithCustomPose({ steps: { body: "Lean back" }, extraSteps: ["Hat on", "Laugh"] });
  expect(screen.getByRole("button", { name: "Step 1 of 3: Body" })).toBeOnTheScreen();
  for (const text of ["Lean back", "Hat on", "Laugh"]) {
    expect(step()).toHaveTextContent(text);
    await tap("Next step");
  }
  await tap("Enlarge the reference");
  expect(screen.getByRole("slider", { name: "Reference strength" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Outline" })).toBeNull();
});

test("a custom pose from a mirrored selfie isn't flipped again, and with no steps has no card", async () => {
  await openCameraWithCustomPose({ mirrored: true });
  await tap("Flip camera");
  expectFlip("thumbnail", 1);
  expect(screen.queryByTestId("step-card")).toBeNull();
});
