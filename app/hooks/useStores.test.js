import { act, renderHook } from "@testing-library/react-native";
import AppProvider from "../context/AppProvider";
import * as catalog from "../data/catalog";
import { PICTURE, seedShots, settle } from "../data/testing";
import { createStandIns } from "../device/standIns";
import {
  useActions,
  useActivePose,
  useIsFavorite,
  usePose,
  usePoseImage,
  usePoses,
  useSettings,
  useShotImage,
  useShots,
} from "./useStores";

async function mount(useValue, devices = createStandIns()) {
  const wrapper = ({ children }) => (
    <AppProvider devices={devices} notify={() => {}}>
      {children}
    </AppProvider>
  );
  const { result } = renderHook(() => ({ value: useValue(), actions: useActions() }), { wrapper });
  await act(settle);
  return { value: () => result.current.value, actions: result.current.actions };
}

async function makePose(actions, title) {
  const shot = await actions.saveCapture({ picture: PICTURE, camera: "back" });
  return actions.createCustomPose(shot.id, { title });
}

afterEach(() => jest.restoreAllMocks());

test("a camera with no pose never loads the catalog", async () => {
  const load = jest.spyOn(catalog, "builtInCatalog");
  const { actions } = await mount(() => [useActivePose(), usePose(null), useSettings(), useShots()]);
  await act(() => actions.saveCapture({ picture: PICTURE, camera: "back" }).then(settle));
  expect(load).not.toHaveBeenCalled();

  act(() => actions.choosePose("leaning_wall_portrait"));
  expect(load).toHaveBeenCalled();
});

test("a heart re-renders only its own pose", async () => {
  const onRender = jest.fn();
  const { value, actions } = await mount(() => (onRender(), useIsFavorite("mine")));
  onRender.mockClear();
  await act(() => actions.toggleFavorite("another"));
  expect(onRender).not.toHaveBeenCalled();
  await act(() => actions.toggleFavorite("mine"));
  expect(value()).toBe(true);
});

test("shots come newest first, and a tile gets the thumbnail, made if it is missing", async () => {
  const devices = createStandIns();
  const [, newest] = await seedShots(devices, [{}, {}]);
  const thumbnail = `shots/${newest.id}.thumb.jpg`;
  await devices.files.remove(thumbnail);
  const { value } = await mount(() => useShotImage(useShots().shots[0], "thumbnail"), devices);
  await act(settle);
  expect(value()).toEqual({ uri: devices.files.uri(thumbnail) });
});

test("custom poses lead the library, with a picture of their own and no outline", async () => {
  const { value, actions } = await mount(() => {
    const [first] = usePoses();
    return [first.title, usePoseImage(first, "reference"), usePoseImage(first, "outline")];
  });
  await act(() => makePose(actions, "Mine").then(settle));
  expect(value()).toEqual(["Mine", { uri: expect.stringMatching(/poses\/custom_\w+\.jpg$/) }, null]);
});

test("the active pose steps round its set, and a deleted pose drops out", async () => {
  const { value, actions } = await mount(useActivePose);
  const [first, second] = catalog.builtInCatalog().poses;
  let mine;
  await act(async () => (mine = await makePose(actions, "Mine")));

  act(() => value().choose(first.id, [first.id, second.id, mine.id]));
  act(() => value().previous());
  expect(value()).toMatchObject({ pose: mine, position: 3, count: 3 });
  await act(() => actions.deleteCustomPose(mine.id));
  expect(value()).toMatchObject({ pose: null, count: 0 });

  act(() => value().choose(second.id, [first.id, second.id, mine.id]));
  act(() => value().next());
  expect(value()).toMatchObject({ pose: first, position: 1, count: 2 });
});
