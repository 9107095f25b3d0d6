import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { reportCrash } from "@/services/crashReports";

import { CrashBoundary } from "./CrashBoundary";

jest.mock("@/services/crashReports");

let renderError;

function Scores() {
  if (renderError) throw renderError;
  return <Text>Scores</Text>;
}

beforeEach(async () => {
  renderError = new Error("Render failed");
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  render(
    <CrashBoundary>
      <Scores />
    </CrashBoundary>,
  );
  await screen.findByText("Something went wrong");
});

test("a render error is reported with its component stack", () => {
  expect(reportCrash).toHaveBeenCalledWith(
    renderError,
    expect.stringContaining("at CrashBoundary"),
  );
});

test("Retry renders the app again", () => {
  renderError = null;
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(screen.getByText("Scores")).toBeOnTheScreen();
});
