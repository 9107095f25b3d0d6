import { fireEvent, screen } from "@testing-library/react-native";

import { RankingsScreen } from "@/screens/RankingsScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { CURRENT_SEASON } from "../../test/support/seasonFixtures";

const RANKS = [
  { teamId: "baseball-lsu", rank: 1, prevRank: 3 },
  { teamId: "baseball-texas", rank: 2, prevRank: 1 },
  { teamId: "baseball-duke", rank: 2, prevRank: null },
];

function renderRankings({ params, ranks = RANKS, hasPreviousWeek = true } = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /rankings", ({ query: { sport, system, season } }) => {
    const week = { sport, system, week: 3, date: "2025-03-03" };
    const rating = system === "power" ? 1512.867 : null;
    const rankings = ranks.map((row) => ({
      ...week,
      ...row,
      rating,
      record: { wins: 8, losses: 1, ties: 0 },
    }));
    return {
      season: Number(season ?? CURRENT_SEASON),
      pollName: "Media Top 25",
      date: "2025-03-03",
      hasPreviousWeek,
      rankings,
    };
  });
  return renderScreen(RankingsScreen, { fakeApi, params });
}

it("names the poll and its date", async () => {
  renderRankings();
  expect(await screen.findByText("Media Top 25")).toBeOnTheScreen();
  expect(screen.getByText("Published March 3, 2025")).toBeOnTheScreen();
});

it.each([
  "Number 1, LSU, 8-1, up 2",
  "Number 2, Texas, 8-1, down 1",
  "Number 2, Duke, 8-1, newly ranked",
])("lists %s", async (name) => {
  renderRankings();
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("shows no movement in the first week", async () => {
  renderRankings({ hasPreviousWeek: false });
  await screen.findByText("Duke");
  expect(screen.queryByText("New")).toBeNull();
});

it("shows ratings on Power Index", async () => {
  renderRankings({ params: { system: "power" } });
  expect(await screen.findAllByText("1512.9")).toHaveLength(3);
});

it("opens a team", async () => {
  const { getCurrentRoute } = renderRankings();
  fireEvent.press(await screen.findByText("LSU"));
  expect(getCurrentRoute()).toMatchObject({ name: "Team", params: { teamId: "baseball-lsu" } });
});

it("says so before the first poll", async () => {
  renderRankings({ ranks: [] });
  expect(await screen.findByText("No poll yet")).toBeOnTheScreen();
});

it("returns from a past season by the season picker", async () => {
  renderRankings({ params: { season: 2020 } });
  await screen.findByText("2020 season · Week 3");
  fireEvent.press(screen.getByLabelText("Season 2020"));
  fireEvent.press(await screen.findByText(String(CURRENT_SEASON)));
  expect(await screen.findByText(`${CURRENT_SEASON} season · Week 3`)).toBeOnTheScreen();
});
