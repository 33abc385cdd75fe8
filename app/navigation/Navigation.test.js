import { screen } from "@testing-library/react-native";
import { renderApp } from "../testing/renderApp";
import { tap, tapId } from "../testing/user";

const mockFault = { active: true };
function mockFaultyScreen() {
  if (mockFault.active) throw new Error("A fault while drawing");
  return null;
}
jest.mock("../screens/Shots", () => ({ default: mockFaultyScreen }));
jest.mock("../screens/EditShot", () => ({ default: mockFaultyScreen }));

const APOLOGY = "This screen ran into a problem";

beforeEach(() => {
  mockFault.active = true;
  // React reports each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

test("a crashed tab leaves the others working, and can be tried again", async () => {
  await renderApp({ route: "Shots" });
  expect(screen.getByText(APOLOGY)).toBeOnTheScreen();

  await tapId("tab-settings");
  expect(screen.getByText("Storage used")).toBeOnTheScreen();

  await tapId("tab-shots");
  mockFault.active = false;
  await tap("Try again");
  expect(screen.queryByText(APOLOGY)).toBeNull();
});

test("a crashed stack screen has a way back", async () => {
  await renderApp({ route: "EditShot" });
  await tap("Go back");
  expect(screen.queryByText(APOLOGY)).toBeNull();
  expect(screen.getByText("Storage used")).toBeOnTheScreen();
});
