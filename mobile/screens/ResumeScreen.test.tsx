import { fireEvent, screen } from "@testing-library/react-native";

import { ResumeScreen } from "@/screens/ResumeScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildResume } from "../../test/support/rpiFixtures";

const MATCHUP = { opponentId: "baseball-texas", opponentRank: 3, site: "away", quadrant: 1 };
const WIN = { ...MATCHUP, gameId: "game-1", date: "2025-03-01", teamRuns: 5, opponentRuns: 2 };

function renderResume(overrides) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /teams/baseball-lsu/resume", buildResume(overrides));
  return renderScreen(ResumeScreen, { fakeApi, params: { teamId: "baseball-lsu" } });
}

it("gives the rank after a win and after a loss", async () => {
  renderResume({ projection: { ...MATCHUP, game: buildGame(), rankIfWin: 2, rankIfLoss: 7 } });
  expect(await screen.findByLabelText("With a win, number 2, up 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("With a loss, number 7, down 3")).toBeOnTheScreen();
});

it("lists the games of the selected quadrant", async () => {
  const tie = { ...WIN, gameId: "game-2", opponentRank: 70, quadrant: 2, teamRuns: 2 };
  renderResume({ games: [WIN, tie] });
  const tab = await screen.findByRole("tab", { name: "2-0 against Q2" });
  expect(screen.queryByText("T 2–2")).toBeNull();
  fireEvent.press(tab);
  expect(screen.getByText("T 2–2")).toBeOnTheScreen();
});

it("opens a game", async () => {
  const { getCurrentRoute } = renderResume({ games: [WIN] });
  fireEvent.press((await screen.findAllByText("W 5–2"))[0]);
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-1" } });
});

it("has an empty state", async () => {
  renderResume({ rating: null });
  expect(await screen.findByText("No résumé yet")).toBeOnTheScreen();
});
