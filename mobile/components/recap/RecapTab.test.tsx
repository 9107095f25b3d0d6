import { screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildGame, buildGameDetail } from "../../../test/support/apiFixtures";
import { RecapTab } from "./RecapTab";

const PLAYER = { playerId: "7", name: "Sam Doe", side: "home", verified: true };
const TWO_WAY_DETAIL = {
  box: [
    { ...PLAYER, type: "bat", stats: { AB: 4, R: 1, H: 3, RBI: 2 } },
    { ...PLAYER, type: "pitch", stats: { IP: "6.2", H: 4, ER: 1, BB: 0, SO: 9 } },
  ],
  recap: {
    title: "Doe does it all",
    body: "Sam Doe hit and pitched.",
    editedAt: null,
    standouts: [
      { role: "winningPitcher", playerId: "7" },
      { role: "topHitter", playerId: "7" },
    ],
  },
};

function renderTab(overrides) {
  const detail = buildGameDetail(buildGame({ status: "final" }), overrides);
  renderScreen(() => <RecapTab detail={detail} />);
}

test("a final without a recap says that it is coming", async () => {
  renderTab();
  expect(await screen.findByText("Recap coming soon")).toBeOnTheScreen();
});

test("a two-way player's cards each show the line of their role", async () => {
  renderTab(TWO_WAY_DETAIL);
  await screen.findByText("Standouts");
  expect(screen.root).toHaveTextContent(
    /Winning pitcher.*IP6\.2H4ER1BB0SO9.*Top hitter.*AB4R1H3HR–RBI2/,
  );
});

test("names in an edited recap are links", async () => {
  const recap = {
    ...TWO_WAY_DETAIL.recap,
    body: "Doe carried Texas.",
    editedAt: "2025-03-01T22:00:00Z",
  };
  renderTab({ ...TWO_WAY_DETAIL, recap });
  expect(await screen.findByRole("link", { name: "Texas" })).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: "Doe" })).toBeOnTheScreen();
});

test("a verified standout has the green check", async () => {
  renderTab(TWO_WAY_DETAIL);
  expect(await screen.findAllByLabelText("Verified")).toHaveLength(2);
});

test("an edited recap says that the score was corrected", async () => {
  const recap = { ...TWO_WAY_DETAIL.recap, editedAt: "2025-03-01T22:00:00Z" };
  renderTab({ recap, scoreCorrectedAt: "2025-03-02T09:00:00Z" });
  expect(await screen.findByText(/^The score was corrected/)).toBeOnTheScreen();
});
