import { screen } from "@testing-library/react-native";
import { renderWithShots, stored, tap, tapId, typeInto, willAnswer } from "../testing/user";

const open = () => renderWithShots([{ title: "Pier", subject: "solo", situation: "city" }], "EditShot");

test("saves every field and closes without a question", async () => {
  const { devices } = await open();
  const question = willAnswer("Keep editing");
  await typeInto("Title", "  Ana  on the pier 🌅 ");
  await tapId("field-subject-couple");
  await tapId("field-situation-city");
  await tapId("field-bodyPosition-sitting");
  await tapId("field-shotType-close-up");
  await tap("This is a selfie", "switch");
  await tap("Save");

  expect((await stored(devices, "shots"))[0]).toMatchObject({
    title: "Ana on the pier 🌅",
    subject: "couple",
    situation: null,
    bodyPosition: "sitting",
    shotType: "close-up",
    isSelfie: true,
  });
  expect(screen.queryByText("Edit shot")).toBeNull();
  expect(question).not.toHaveBeenCalled();
});

test("an emptied title becomes Untitled", async () => {
  const { devices } = await open();
  await typeInto("Title", " ");
  await tap("Save");
  expect((await stored(devices, "shots"))[0].title).toBe("Untitled");
});

test("asks before dropping a change", async () => {
  const { devices } = await open();
  await typeInto("Title", "Harbour");
  willAnswer("Keep editing");
  await tap("Cancel");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Harbour");

  willAnswer("Discard");
  await tap("Cancel");
  expect(screen.queryByText("Edit shot")).toBeNull();
  expect((await stored(devices, "shots"))[0].title).toBe("Pier");
});

test("a failed save keeps what was typed, and a second try works", async () => {
  const { devices } = await open();
  await typeInto("Title", "Harbour");
  devices.storage.failWrites = true;
  await tap("Save");
  expect(screen.getByText("Couldn't save that change")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Harbour");

  devices.storage.failWrites = false;
  await tap("Save");
  expect((await stored(devices, "shots"))[0].title).toBe("Harbour");
});

test.each([
  ["Untitled", true],
  ["Pier at dusk", false],
])("whether typing replaces the title %j: %s", async (title, replaces) => {
  await renderWithShots([{ title }], "EditShot");
  expect(screen.getByLabelText("Title")).toHaveProp("selectTextOnFocus", replaces);
});
