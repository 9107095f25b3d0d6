import type { Player, PlayEvent, RunnerMove } from "../types";

/** The pitcher who is responsible for each runner on base, lead runner first. */
type Responsibilities = (Player | null)[];

function countRunnersAhead({ basesBefore }: PlayEvent, base: number): number {
  return basesBefore?.reduce((count, isOn, index) => count + Number(isOn && index >= base), 0) ?? 0;
}

function getRunnerIndex(event: PlayEvent, { from }: RunnerMove): number {
  return countRunnersAhead(event, from ?? 0);
}

function chargeEvent(event: PlayEvent, before: Responsibilities): Responsibilities {
  const runnerCount = countRunnersAhead(event, 0);
  // A runner who did not bat, as in a tiebreaker, is the current pitcher's.
  const pitchers = before.slice(0, runnerCount);
  while (pitchers.length < runnerCount + (event.result ? 1 : 0)) pitchers.push(event.pitcher);

  for (const move of event.moves)
    if (move.run) move.run.pitcher = pitchers[getRunnerIndex(event, move)] ?? null;

  // An out on a batted ball does not relieve an earlier pitcher of a runner: the next one takes over.
  const isBatterAtFault =
    event.result === "fielders_choice" || event.plateAppearance?.battedBall === "ground";
  const departures = event.moves.filter(({ to, run }) => run || to === null);
  const removedIndexes = departures
    .filter(({ run }) => run || !isBatterAtFault)
    .map((move) => getRunnerIndex(event, move));
  return pitchers
    .filter((_pitcher, index) => !removedIndexes.includes(index))
    .slice(0, pitchers.length - departures.length);
}

/** Charges each run of one half inning to the pitcher who is responsible for the runner. */
export function chargeRuns(events: PlayEvent[]): void {
  if (events.every(({ runsScored }) => runsScored === 0)) return;
  const actions = events.filter(({ moves, kind }) => moves.length > 0 || kind === "unreadable");
  const firstPitcher = actions[0]?.pitcher ?? null;
  const changeIndex = actions.findIndex(({ pitcher }) => pitcher !== firstPitcher);
  for (const { moves } of changeIndex === -1 ? actions : actions.slice(0, changeIndex)) {
    for (const { run } of moves) if (run) run.pitcher = firstPitcher;
  }
  if (changeIndex === -1) return;

  let responsibilities: Responsibilities = [];
  for (const event of actions) {
    if (!event.basesBefore || event.moves.some(({ from }) => from === null)) return;
    responsibilities = chargeEvent(event, responsibilities);
  }
}
