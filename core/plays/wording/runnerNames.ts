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
  const entries = [...players].map((player): [Player, Player] => [
    player,
    { ...player, name: getSurname(normalizePlayerName(player.name)) },
  ]);
  const isShared = (player: Player) =>
    entries.some(
      ([, other]) => other !== player && other.side === player.side && other.name === player.name,
    );
  return new Map(entries.filter(([, player]) => player.playerId !== null && !isShared(player)));
}
