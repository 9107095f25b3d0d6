import { fireEvent, screen } from "@testing-library/react-native";

import { SearchScreen } from "@/screens/SearchScreen";
import { searchResultOpened } from "@/slices/browsing";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildPlayer } from "../../test/support/seasonFixtures";

function renderSearch(actions) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /search", ({ query }) => ({
    teams: [],
    hasMoreTeams: false,
    hasMorePlayers: query.q === "perez",
    players: query.q === "perez" ? [buildPlayer({ season: 2025 })] : [],
  }));
  return renderScreen(SearchScreen, { fakeApi, actions });
}

function typeSearchText(text) {
  fireEvent.changeText(screen.getByLabelText("Search teams and players"), text);
}

it("opens a player that matches", async () => {
  const { getCurrentRoute } = renderSearch();
  typeSearchText(" perez ");
  fireEvent.press(await screen.findByText("Al Pérez"));
  expect(getCurrentRoute()).toMatchObject({ name: "Player", params: { playerId: "player-1" } });
});

it("says when the list is cut", async () => {
  renderSearch();
  typeSearchText("perez");
  expect(await screen.findByText(/^Showing the first/)).toBeOnTheScreen();
});

it("opens a conference's standings", async () => {
  const { getCurrentRoute } = renderSearch();
  typeSearchText("Atlantic Coast");
  fireEvent.press(await screen.findByText("Softball standings"));
  expect(getCurrentRoute()).toMatchObject({
    name: "Tabs",
    params: { screen: "Standings", params: { conferenceId: "softball-acc" } },
  });
});

it("says when nothing matches", async () => {
  renderSearch();
  typeSearchText("zzz");
  expect(await screen.findByText("No matches")).toBeOnTheScreen();
});

it("searches the cached teams while the server is unreachable", async () => {
  const { fakeApi } = renderSearch();
  await screen.findByText("Top baseball teams");
  fakeApi.setFailure("network");
  typeSearchText("clem");
  expect(await screen.findByText("Clemson")).toBeOnTheScreen();
});

it("lists a result that was opened twice once under Recent", async () => {
  const action = searchResultOpened({ ...buildPlayer(), type: "player" });
  renderSearch([action, action]);
  await screen.findByText("Top baseball teams");
  expect(screen.getAllByText("Al Pérez")).toHaveLength(1);
});
