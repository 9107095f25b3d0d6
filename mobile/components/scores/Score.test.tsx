import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { Score } from "@/components/scores/Score";

import { renderScreen } from "../../../test/native/renderScreen";

/** Renders 1 run in "game-1", then `nextProps`. */
async function renderScoreChange(nextProps: { gameId: string; runs: number }) {
  function ChangingScore() {
    const [props, setProps] = useState({ gameId: "game-1", runs: 1 });
    return <Score {...props} onPress={() => setProps(nextProps)} />;
  }
  renderScreen(ChangingScore);
  fireEvent.press(await screen.findByText("1"));
  await screen.findByText(String(nextProps.runs));
}

it("flashes when the runs change", async () => {
  await renderScoreChange({ gameId: "game-1", runs: 2 });
  expect(screen.getByTestId("score-flash")).toBeOnTheScreen();
});

it("does not flash when it is recycled for another game", async () => {
  await renderScoreChange({ gameId: "game-2", runs: 2 });
  expect(screen.queryByTestId("score-flash")).toBeNull();
});
