import { act, render, screen } from "@testing-library/react-native";
import App from "../App";
import { createStandIns } from "../device/standIns";

const TABS = ["Camera", "Poses", "Shots", "Settings"];

function stateFor(route, params) {
  const tabs = (name) => ({ name: "Tabs", state: { routes: [{ name }] } });
  return { routes: TABS.includes(route) ? [tabs(route)] : [tabs("Settings"), { name: route, params }] };
}

/** Renders the whole app on stand-ins, open at `route`. A stack screen opens above Settings, the lightest tab. */
export async function renderApp({ devices = createStandIns(), route = "Camera", params } = {}) {
  // The tab bar, toasts and the search index set state from timers. A real clock would fire them outside act().
  jest.useFakeTimers();
  render(<App devices={devices} initialState={stateFor(route, params)} />);
  await screen.findByTestId("tab-camera", { includeHiddenElements: true });
  await act(async () => {});
  return devices;
}
