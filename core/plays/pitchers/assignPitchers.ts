import type { Side } from "../../schemas/games";
import type { TeamPlayers } from "../names/teamPlayers";
import { listPositions } from "../positions";
import type { Player, PlayEvent } from "../types";
import { splitByBattersFaced, type ReportedPitcher } from "./battersFaced";
import { listStints, type Stint } from "./stints";

interface BoxPitcher extends ReportedPitcher {
  isStarter: boolean;
  /** Only pitching lines are in order of appearance. */
  hasPitchingLine: boolean;
}

/** Lists the pitching lines, or without any, the players whose position is pitcher. */
function listBoxPitchers({ lines }: TeamPlayers): BoxPitcher[] {
  const pitchers = new Map<Player, BoxPitcher>();
  const hasPitchingLines = lines.some(({ line }) => line.type === "pitch");
  for (const { player, line } of lines) {
    if (line.type === "pitch") {
      pitchers.set(player, {
        player,
        stats: line.stats,
        isStarter: line.starter === true,
        hasPitchingLine: true,
      });
    } else if (!hasPitchingLines && listPositions(line).includes("p")) {
      const isStarter = line.starter === true && listPositions(line)[0] === "p";
      pitchers.set(player, { player, stats: {}, isStarter, hasPitchingLine: false });
    }
  }
  return [...pitchers.values()];
}

/** No play announces the starter. `unannounced` holds the box's pitchers who have no stint. */
function findStarter(
  { replacedPlayer }: Stint,
  boxPitchers: BoxPitcher[],
  unannounced: BoxPitcher[],
  events: PlayEvent[],
): Player | null {
  const starters = boxPitchers.filter(({ isStarter }) => isStarter);
  const isReplaced = ({ player }: BoxPitcher) => player === replacedPlayer;
  if (unannounced.length === 1 && unannounced.some(isReplaced)) return replacedPlayer;
  if (starters.length === 1) return starters[0]?.player ?? null;
  if (boxPitchers.some(isReplaced)) return replacedPlayer;
  if (unannounced.length > 0) return unannounced[0]?.player ?? null;

  // A reliever can take the lineup slot of a substitute, such as a pinch hitter.
  const firstMention = events.find(
    ({ substitution }) =>
      substitution?.incoming === replacedPlayer || substitution?.outgoing === replacedPlayer,
  );
  return firstMention?.substitution?.incoming === replacedPlayer ? null : replacedPlayer;
}

/** Clears the pitcher of each stint that one of `missing` may have shared. */
function clearSharedStints(stints: Stint[], boxPitchers: BoxPitcher[], missing: BoxPitcher[]) {
  const sharedStints = missing.flatMap((pitcher) => {
    const endedStints = stints.filter(({ replacedPlayer }) => replacedPlayer === pitcher.player);
    if (endedStints.length > 0) return endedStints;
    const previous = pitcher.hasPitchingLine && boxPitchers[boxPitchers.indexOf(pitcher) - 1];
    return stints.filter((stint) => !previous || stint.pitcher === previous.player);
  });
  for (const stint of sharedStints) stint.pitcher = null;
}

/** Sets the pitcher of each event that `side` fields, and returns the side's current pitcher. */
export function assignPitchers(events: PlayEvent[], side: Side, team: TeamPlayers): Player | null {
  const stints = listStints(events, side);
  const boxPitchers = listBoxPitchers(team);
  const listUnannounced = () =>
    boxPitchers.filter(
      ({ player, stats }) => stats.BF !== 0 && !stints.some(({ pitcher }) => pitcher === player),
    );
  stints[0].pitcher ??= findStarter(stints[0], boxPitchers, listUnannounced(), events);

  // A stint under a name that fits no line accounts for one line without a stint.
  const missing = listUnannounced();
  const unmatchedStints = stints.filter(({ pitcher }) => pitcher && team.isUnmatched(pitcher));
  const areChangesMissing = missing.length > unmatchedStints.length;
  if (areChangesMissing) clearSharedStints(stints, boxPitchers, missing);
  for (const stint of stints) for (const event of stint.events) event.pitcher ??= stint.pitcher;
  if (!areChangesMissing) return stints.at(-1)?.pitcher ?? null;

  const fieldedEvents = stints.flatMap((stint) => stint.events);
  const pitchers = splitByBattersFaced(fieldedEvents, boxPitchers);
  fieldedEvents.forEach((event, index) => {
    event.pitcher ??= pitchers[index] ?? null;
  });
  return stints.at(-1)?.pitcher ?? fieldedEvents.at(-1)?.pitcher ?? null;
}
