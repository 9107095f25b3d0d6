import { fireEvent, screen } from "@testing-library/react-native";

import { LeaderTableScreen } from "@/screens/LeaderTableScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildLeader, buildLeaderList } from "../../test/support/leaderFixtures";

function renderTable(leaders) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /leaders", ({ query }) => buildLeaderList(query.stat, leaders));
  renderScreen(LeaderTableScreen, { fakeApi, params: { stat: "batting.HR" } });
}

it("marks a shared rank as a tie", async () => {
  renderTable([buildLeader(), buildLeader({ playerId: "player-2" })]);
  expect(await screen.findAllByText("T1")).toHaveLength(2);
});

it("stars a partial figure and explains the star", async () => {
  renderTable([buildLeader({ isPartial: true })]);
  expect(await screen.findByText("12*")).toBeOnTheScreen();
  expect(screen.getByText("* Not reported for every game.")).toBeOnTheScreen();
});

it("shows the stat that is picked", async () => {
  renderTable([buildLeader({ value: 2 })]);
  fireEvent.press(await screen.findByRole("button", { name: "Home runs" }));
  fireEvent.press(await screen.findByRole("radio", { name: /Earned run average/ }));
  expect(await screen.findByLabelText(/^ERA 2.00/)).toBeOnTheScreen();
});
