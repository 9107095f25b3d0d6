import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/native/renderScreen";
import { StatTable } from "./StatTable";

function renderTable(labels) {
  const columns = labels.map((label) => ({ label, getValue: () => 1 }));
  renderScreen(() => (
    <StatTable
      title="Lines"
      rows={["row"]}
      columns={columns}
      getRowKey={String}
      getRowName={() => "Sam Doe"}
      renderName={() => null}
    />
  ));
  return screen.findByText(labels.at(-1));
}

it.each([
  [["AB", "H"], "H Hits"],
  [["IP", "H"], "H Hits allowed"],
])("explains the headings %j on a tap", async (labels, expected) => {
  fireEvent.press(await renderTable(labels));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("shows that it scrolls until its last column is in view", async () => {
  const heading = await renderTable(["AB"]);
  fireEvent(heading, "layout", { nativeEvent: { layout: { width: 200 } } });
  fireEvent(heading, "contentSizeChange", 500, 88);
  expect(screen.getByTestId("scroll-hint")).toBeOnTheScreen();
  fireEvent.scroll(heading, { nativeEvent: { contentOffset: { x: 300 } } });
  expect(screen.queryByTestId("scroll-hint")).toBeNull();
});

it("tells a screen reader whose figures a row holds", async () => {
  await renderTable(["AB"]);
  expect(screen.getByHintText("Sam Doe")).toHaveAccessibleName("AB 1");
});
