import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderWithShots, stored, tap, tapId, typeInto, willAnswer } from "../testing/user";

const open = (shot = {}) => renderWithShots([shot], "CustomPoseEditor");

async function addSteps(texts) {
  for (const [index, text] of texts.entries()) {
    await tap("Add a step");
    await typeInto(`Extra step ${index + 1}`, text);
  }
}

test("starts from the shot's title and tags, with five empty steps", async () => {
  const tags = { subject: "couple", situation: "beach", bodyPosition: "sitting" };
  const { devices, shots } = await open({ title: "Dunes", ...tags });
  await typeInto("Light", " Sun behind them ");
  await typeInto("For the subject", "Lean in.");
  await tap("Save");
  expect(await stored(devices, "customPoses")).toMatchObject([
    {
      title: "Dunes",
      ...tags,
      steps: { composition: "", light: "Sun behind them", body: "", expression: "", capture: "" },
      extraSteps: [],
      recipePhotographer: "",
      recipeSubject: "Lean in.",
      sourceShotId: shots[0].id,
    },
  ]);
});

test("extra steps are added, reordered and deleted, and can be edited later", async () => {
  const { devices } = await open();
  await addSteps(["One", "Two", "Three"]);
  await tap("Move extra step 3 up");
  await tap("Move extra step 1 down");
  willAnswer("Delete step");
  await tap("Delete extra step 3");
  await tap("Save");
  expect((await stored(devices, "customPoses"))[0].extraSteps).toEqual(["Three", "One"]);

  await tap(/^Edit/);
  await typeInto("Extra step 2", "Last");
  await tap("Save");
  expect(await stored(devices, "customPoses")).toMatchObject([{ extraSteps: ["Three", "Last"] }]);
});

test("a broken limit gets a message at the field and keeps what was typed", async () => {
  const { devices } = await open();
  await typeInto("Title", "  ");
  await addSteps(["x".repeat(301), ""]);
  await tap("Save");
  expect(screen.getByText("Give the pose a title.")).toBeOnTheScreen();
  expect(screen.getByText("Use 300 characters or fewer. This has 301.")).toBeOnTheScreen();
  expect(screen.getByText("Write this step, or delete it.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Extra step 1")).toHaveDisplayValue("x".repeat(301));
  expect(await stored(devices, "customPoses")).toBeUndefined();
});

test("a refused save repeats its reason where the keyboard can't hide it", async () => {
  await open();
  await addSteps(["Fine", ""]);
  await tap("Save");
  expect(screen.getByTestId("toast")).toHaveTextContent(/Not saved. Write this step, or delete it./);
});

test("stops at 20 extra steps and says why", async () => {
  await open();
  for (let count = 0; count < 20; count += 1) {
    await act(async () => fireEvent.press(screen.getByLabelText("Add a step")));
  }
  expect(screen.getByLabelText("Extra step 20")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Add a step")).toBeNull();
  expect(screen.getByText("A pose can have at most 20 extra steps.")).toBeOnTheScreen();
});

test("a double tap on Save makes one pose", async () => {
  const { devices } = await open();
  const save = screen.getByRole("button", { name: "Save" });
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  expect(await stored(devices, "customPoses")).toHaveLength(1);
});

test("the saved pose fills the screen above its shot, not a page sheet", async () => {
  const { shots } = await renderWithShots([{}]);
  await tapId(`shot-tile-${shots[0].id}`);
  await tap("Make custom pose");
  await tap("Save");
  let frame = await screen.findByTestId("pose-detail");
  while (!frame.props.stackPresentation) frame = frame.parent;
  expect(frame.props.stackPresentation).toBe("fullScreenModal");
});
