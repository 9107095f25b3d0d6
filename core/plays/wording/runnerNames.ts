import { normalizePlayerName } from "../../players/playerName";
import { getSurname } from "../../recaps/linkNames";
import type { Player, PlayEvent } from "../types";

/** Maps a player to the same player under the name by which a sentence calls a runner. */
export type RunnerNames = ReadonlyMap<Player, Player>;

/** A runner is called by surname, unless a teammate who batted or ran in `events` shares it. */
export function buildRunnerNames(events: readonly PlayEvent[]): RunnerNames {
  const players = new Set(
    events.flatMap(({ moves }) => moves.flatMap(({ runner }) => runner ?? [])),
  );
  const runnerNames = new Map<Player, Player>();
  const playersBySurname = new Map<string, Player>();
  for (const player of players) {
    const name = getSurname(normalizePlayerName(player.name));
    const surnameKey = `${player.side} ${name}`;
    const namesake = playersBySurname.get(surnameKey);
    playersBySurname.set(surnameKey, player);
    if (namesake) runnerNames.delete(namesake);
    else if (player.playerId !== null) runnerNames.set(player, { ...player, name });
  }
  return runnerNames;
}
