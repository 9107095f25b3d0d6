import { fireEvent, screen } from "@testing-library/react-native";

import { signedIn } from "@/slices/session";

import { renderScreen } from "../../test/native/renderScreen";
import { FAN } from "../../test/native/syncState";
import { TeamPickerScreen } from "./TeamPickerScreen";

jest.useFakeTimers();

beforeEach(async () => {
  renderScreen(TeamPickerScreen, { actions: [signedIn(FAN)] });
  await screen.findByText("Top 25");
});

test("pressing a team follows it at once", () => {
  fireEvent.press(screen.getByLabelText("Follow Duke"));
  expect(screen.getByText("Following 1 team")).toBeOnTheScreen();
});

test("searching for a conference lists only its teams", async () => {
  fireEvent.changeText(screen.getByLabelText("Search teams"), "acc");
  await screen.findByLabelText("Follow Clemson");
  expect(screen.queryByLabelText("Follow LSU")).toBeNull();
});

test("a search without a match says so", async () => {
  fireEvent.changeText(screen.getByLabelText("Search teams"), "hogwarts");
  expect(await screen.findByText("No teams found")).toBeOnTheScreen();
});

test.each(["Horns", "southeastern texas"])("searching for %j finds Texas", async (text) => {
  fireEvent.changeText(screen.getByLabelText("Search teams"), text);
  expect(await screen.findByLabelText("Follow Texas")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Follow LSU")).toBeNull();
});

test("following a team offers the school's other sport", async () => {
  fireEvent.press(screen.getByLabelText("Follow Duke"));
  fireEvent.press(await screen.findByText("Add Duke softball too"));
  expect(screen.getByText("Following 2 teams")).toBeOnTheScreen();
});
