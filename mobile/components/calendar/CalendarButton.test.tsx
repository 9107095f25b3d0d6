import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { CalendarButton } from "@/components/calendar/CalendarButton";

import { renderScreen } from "../../../test/native/renderScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const TEAM = { id: "baseball-lsu", short: "LSU", sport: "baseball" };

async function chooseOption(label) {
  renderScreen(() => <CalendarButton team={TEAM} />);
  fireEvent.press(await screen.findByRole("button", { name: "Add to calendar" }));
  const option = await screen.findByText(label);
  await act(async () => fireEvent.press(option));
}

test("Subscribe opens the feed's webcal URL", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await chooseOption("Subscribe");
  expect(openUrl).toHaveBeenCalledWith("webcal://chalkline.test/teams/baseball-lsu/calendar.ics");
});

test("Subscribe suggests the link if no app handles webcal", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No activity found"));
  await chooseOption("Subscribe");
  expect(await screen.findByText(/No app on this device can subscribe/)).toBeOnTheScreen();
});

test("Copy link copies the feed's URL", async () => {
  await chooseOption("Copy link");
  expect(await screen.findByText("Link copied")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(
    "http://chalkline.test/teams/baseball-lsu/calendar.ics",
  );
});
