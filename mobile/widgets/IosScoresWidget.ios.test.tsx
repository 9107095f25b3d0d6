import { startDevice } from "../../test/native/device";
import { widgetKit } from "../../test/native/expoWidgets";
import { createTestStore } from "../../test/native/renderScreen";
import { evaluateLayout, listPropValues, renderTree } from "../../test/native/widgetTrees";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";

function renderWidget(props, widgetFamily) {
  return renderTree(evaluateLayout("ScoresWidget", props, { widgetFamily }));
}

test.each([
  ["systemSmall", 1],
  ["systemMedium", 3],
  ["systemLarge", 3],
])("%s shows %i of three games", async (widgetFamily, gameCount) => {
  const games = [..."abc"].map((id) => buildGame({ id }));
  await startDevice(createTestStore(createFakeApi({ games })));
  const tree = renderWidget(widgetKit.widgetProps, widgetFamily);
  expect(listPropValues(tree, "destination")).toHaveLength(gameCount);
});

test("renders WidgetKit's placeholder, which has no props", () => {
  expect(listPropValues(renderWidget({}, "systemMedium"), "text")).toEqual(["Chalkline"]);
});
