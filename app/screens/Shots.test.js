import { screen } from "@testing-library/react-native";
import { renderWithShots, shownShotIds, tap, tapId } from "../testing/user";

const open = () =>
  renderWithShots([
    { id: "plain" },
    { id: "beach", subject: "couple", situation: "beach", bodyPosition: "sitting", isFavorite: true },
    { id: "mirror", subject: "selfie", situation: "gym", bodyPosition: "standing", isSelfie: true },
  ]);

test("shows all shots newest first, the favorites, or the scene groups", async () => {
  await open();
  expect(shownShotIds()).toEqual(["mirror", "beach", "plain"]);

  await tap("Favorites");
  expect(shownShotIds()).toEqual(["beach"]);

  await tap("Groups");
  expect(shownShotIds().sort()).toEqual(["beach", "mirror", "plain"]);
  for (const title of ["Couple · Beach/resort", "Selfie · Gym/fitness", "Unsorted"]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test("filters narrow the grid, stay in view when folded away, and can be cleared", async () => {
  await open();
  await tap("Filter");
  await tap("Selfies");
  expect(shownShotIds()).toEqual(["mirror"]);

  await tapId("shot-filter-bodyPosition-sitting");
  await tap("Filter");
  expect(screen.getByRole("button", { name: "Remove filter: Sitting" })).toBeOnTheScreen();
  expect(screen.getByText("No shots match — clear filters.")).toBeOnTheScreen();

  await tap("Clear filters");
  expect(screen.getByTestId("shot-count")).toHaveTextContent("3 shots");
});
