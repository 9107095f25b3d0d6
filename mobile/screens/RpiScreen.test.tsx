import { fireEvent, screen } from "@testing-library/react-native";

import { RpiScreen } from "@/screens/RpiScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildRpiTeam, RPI_DATES } from "../../test/support/rpiFixtures";

const TEAMS = [buildRpiTeam("lsu"), buildRpiTeam("duke", { rank: 60, rpi: 0.5 })];

function renderRpi(params, teams = TEAMS) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /rpi", { ...RPI_DATES, teams });
  return renderScreen(RpiScreen, { fakeApi, params });
}

it("lists a team's record, movement, schedule, NCAA rank and quadrants", async () => {
  renderRpi();
  const name =
    /^Number 4, LSU, 10-2, RPI .6123, up 2, strength of schedule 12, NCAA rank 5, 3-2 against Q1/;
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("dates the NCAA's ranks", async () => {
  renderRpi();
  expect(await screen.findByText(/ranks are through Apr 13/)).toBeOnTheScreen();
});

it("opens a team's résumé", async () => {
  const { getCurrentRoute } = renderRpi();
  fireEvent.press(await screen.findByText("LSU"));
  expect(getCurrentRoute()).toMatchObject({ name: "Resume", params: { teamId: "baseball-lsu" } });
});

it("opens a conference's teams from the ranking of conferences", async () => {
  renderRpi({ view: "conferences" });
  fireEvent.press(await screen.findByText("1 of 1 in the top 50"));
  expect(await screen.findByText("SEC RPI")).toBeOnTheScreen();
  expect(screen.queryByText("Duke")).toBeNull();
});

it("explains itself", async () => {
  renderRpi();
  await screen.findByText("LSU");
  fireEvent.press(screen.getByRole("button", { name: "How the RPI works" }));
  expect(await screen.findByText("Road wins count for more")).toBeOnTheScreen();
});

it("ranks no team before its first game", async () => {
  renderRpi({}, [buildRpiTeam("lsu", { record: { wins: 0, losses: 0, ties: 0 } })]);
  expect(await screen.findByText("No RPI yet")).toBeOnTheScreen();
});
