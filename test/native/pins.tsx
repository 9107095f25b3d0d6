import { fireEvent, screen } from "@testing-library/react-native";

import { PinButton } from "@/components/pins/PinButton";

import { buildGame } from "../support/apiFixtures";
import { createFakeApi } from "../support/fakeApi";
import { advanceTime, startDevice } from "./device";
import { renderScreen } from "./renderScreen";

/** Renders the pin button of `game` with the device services running. */
export async function renderPinButton(game = buildGame()) {
  const fakeApi = createFakeApi({ games: [game] });
  const app = renderScreen(() => <PinButton game={game} />, { fakeApi });
  await startDevice(app.store);
  return app;
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

/** Changes the game on the server, waits one polling interval, and resolves to the new game. */
export async function pollChangedGame(fakeApi, changedFields) {
  const game = buildGame(changedFields);
  fakeApi.setGames([game]);
  await advanceTime(20_200);
  return game;
}
