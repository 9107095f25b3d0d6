import { getAndroidWidgetTrees, runAndroidWidgetTask, startDevice } from "../../test/native/device";
import { createTestStore } from "../../test/native/renderScreen";
import { listPropValues } from "../../test/native/widgetTrees";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";

test.each([
  [160, 180, 1],
  [340, 110, 1],
  [340, 180, 3],
  [340, 380, 3],
])("resized to %i×%i, shows %i of three games", async (width, height, gameCount) => {
  const games = [..."abc"].map((id) => buildGame({ id }));
  await startDevice(createTestStore(createFakeApi({ games })));
  await runAndroidWidgetTask({ widgetAction: "WIDGET_RESIZED", width, height });
  const clickActions = listPropValues(getAndroidWidgetTrees().light, "clickAction");
  expect(clickActions.filter((action) => action === "OPEN_URI")).toHaveLength(gameCount);
});

test("a widget added offline does not claim that there are no games", async () => {
  const fakeApi = createFakeApi();
  fakeApi.setFailure("network");
  await startDevice(createTestStore(fakeApi));
  await runAndroidWidgetTask({ widgetAction: "WIDGET_ADDED" });
  expect(listPropValues(getAndroidWidgetTrees().light, "text")).toContain("Tap for scores");
});
