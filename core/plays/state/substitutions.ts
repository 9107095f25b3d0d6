import type { Half, Side } from "../../schemas/games";
import { getBattingSide, getFieldingSide } from "../halfInnings";
import type { GamePlayers } from "../names/teamPlayers";
import type { ParsedSubstitution } from "../text/lineupChanges";
import type { Substitution } from "../types";
import type { InningState } from "./inningState";

/** Scorers also enter re-entries and next inning's fielders while a side bats. */
function findSide(parsed: ParsedSubstitution, half: Half, players: GamePlayers): Side {
  const offense = getBattingSide(half);
  const defense = getFieldingSide(half);
  if (parsed.position === "ph" || parsed.position === "pr") return offense;
  const names = [parsed.incomingName, parsed.outgoingName].filter((name) => name !== null);
  const countKnownNames = (side: Side) =>
    names.filter((name) => players[side].hasName(name)).length;
  const defenseCount = countKnownNames(defense);
  return defenseCount < names.length && countKnownNames(offense) > defenseCount ? offense : defense;
}

export function resolveSubstitution(
  parsed: ParsedSubstitution,
  half: Half,
  players: GamePlayers,
): Substitution {
  const { incomingName, outgoingName, position } = parsed;
  const side = findSide(parsed, half, players);
  const role = position === "p" ? "pitch" : "bat";
  return {
    side,
    incoming: incomingName ? players[side].resolveName(incomingName, role) : null,
    outgoing: outgoingName ? players[side].resolveName(outgoingName, role) : null,
    position,
  };
}

export function substituteRunner(state: InningState, { incoming, outgoing }: Substitution): void {
  const runner = outgoing && state.runners?.find(({ player }) => player === outgoing);
  if (runner && incoming) runner.player = incoming;
}
