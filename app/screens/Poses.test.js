import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import catalog from "../../assets/poses/catalog.json";
import Picture from "../components/gallery/Picture";
import { renderApp } from "../testing/renderApp";
import { renderWithShots, shownPoseIds, stored, tap, tapId, typeInto, willAnswer } from "../testing/user";

jest.mock("../components/gallery/Picture", () => jest.fn(() => null));

const [first, second] = catalog;
const expectCount = (count) =>
  waitFor(() => expect(screen.getByTestId("pose-count")).toHaveTextContent(new RegExp(`^${count} poses?$`)));
const longPress = (pose) =>
  act(async () => fireEvent(screen.getByTestId(`pose-tile-${pose.id}`), "longPress"));

test("acceptance check 2: couple + beach + sitting leaves exactly the poses with all three tags", async () => {
  const tagged = catalog.filter(
    (pose) => pose.subject === "couple" && pose.situation === "beach" && pose.bodyPosition === "sitting",
  );
  await renderApp({ route: "Poses" });
  await tapId("open-filters");
  await tapId("filter-subject-couple");
  await tapId("filter-situation-beach");
  await tap(`Sitting, ${tagged.length}`);
  await tapId("apply-filters");

  await expectCount(tagged.length);
  expect(shownPoseIds()).toEqual(tagged.map(({ id }) => id));
});

test("a heart is stored, and redraws one tile", async () => {
  const devices = await renderApp({ route: "Poses" });
  await typeInto("Search poses", first.title);
  await waitFor(() =>
    expect(screen.getByTestId("pose-count")).not.toHaveTextContent(`${catalog.length} poses`),
  );
  await tap("Clear search");

  Picture.mockClear();
  await tapId(`pose-heart-${second.id}`);
  expect(Picture).toHaveBeenCalledTimes(1);
  expect(await stored(devices, "favorites")).toMatchObject([{ poseId: second.id }]);
});

test("the empty result's button clears the search and the filters", async () => {
  await renderApp({ route: "Poses" });
  await tapId("quick-subject-group");
  await typeInto("Search poses", "zzzz");
  await screen.findByText("No poses match — clear filters.");
  await tap("Clear filters");
  await expectCount(catalog.length);
});

test("a screen reader pages the viewer, and Android's Back closes it", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await renderApp({ route: "Poses" });
  await longPress(first);

  for (const [actionName, pose] of [
    ["increment", second],
    ["decrement", first],
    ["decrement", first],
  ]) {
    await act(async () =>
      fireEvent(screen.getByTestId("viewer-stage"), "accessibilityAction", { nativeEvent: { actionName } }),
    );
    await waitFor(() => expect(screen.getByTestId("viewer-title")).toHaveTextContent(pose.title));
  }

  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  await waitFor(() => expect(screen.queryAllByTestId("pose-viewer").length).toBe(0));
});

test("a custom pose is searched, favorited, viewed and deleted like any other", async () => {
  const tags = { subject: "solo", situation: "gym", bodyPosition: "lying" };
  const { devices } = await renderWithShots([{ title: "Zoë’s zigzag", ...tags }], "CustomPoseEditor");
  await tap("Save");
  const [custom] = await stored(devices, "customPoses");
  await tapId("detail-favorite");
  await tapId("detail-back");
  await tapId("tab-poses");

  await typeInto("Search poses", "zoes zigz");
  await expectCount(1);
  expect(screen.getByTestId(`pose-heart-${custom.id}`)).toBeSelected();
  await tapId(`pose-tile-${custom.id}`);
  expect(screen.getAllByTestId(/^similar-tile-/)).toHaveLength(8);

  willAnswer("Delete pose");
  await tapId("delete-pose");
  await expectCount(0);
});

test("a built-in pose shows its whole recipe, and can't be edited", async () => {
  await renderApp({ route: "PoseDetail", params: { poseId: first.id, poseIds: [first.id] } });
  const { setup, recipePhotographer, recipeSubject, steps, commonMistake } = first;
  for (const text of [
    ...Object.values(setup),
    recipePhotographer,
    recipeSubject,
    ...Object.values(steps),
    commonMistake,
  ])
    expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryByTestId("edit-pose")).toBeNull();
  expect(screen.queryByTestId("delete-pose")).toBeNull();
});

test("a search with a word that no pose has shows the closest matches, and says so", async () => {
  await renderApp({ route: "Poses" });
  await typeInto("Search poses", `${first.title} zzzz`);
  await screen.findByText("Closest matches");
  expect(shownPoseIds()).toContain(first.id);

  await typeInto("Search poses", first.title);
  expect(screen.queryByText("Closest matches")).toBeNull();
});
