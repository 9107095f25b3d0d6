import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildTeamDirectory } from "../../../test/support/apiFixtures";
import { ConferenceSheet } from "./ConferenceSheet";
import { DateSheet } from "./DateSheet";

function renderSheet(Sheet, props) {
  const onSelect = jest.fn();
  renderScreen(() => <Sheet isOpen onClose={jest.fn()} onSelect={onSelect} {...props} />);
  return onSelect;
}

test("the conference sheet says when a search matches nothing", async () => {
  renderSheet(ConferenceSheet, { conferences: buildTeamDirectory().conferences });
  fireEvent.changeText(await screen.findByLabelText("Search conferences"), "pac");
  expect(screen.getByText("No conference matches “pac”.")).toBeOnTheScreen();
});

test("the date sheet reaches a leap day of another year", async () => {
  const onSelect = renderSheet(DateSheet, { value: "2025-03-31" });
  fireEvent.press(await screen.findByLabelText("Previous year"));
  fireEvent.press(screen.getByLabelText("Previous month"));
  fireEvent.press(screen.getByLabelText("February 29, 2024"));
  expect(onSelect).toHaveBeenCalledWith("2024-02-29");
});
