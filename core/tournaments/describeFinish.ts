import type { Sport } from "../games/sports";
import type { PostseasonRun, TeamPostseason } from "../schemas/tournament";
import { WORLD_SERIES_CITIES } from "./names";

function describeNationalRun({ stage, event, outcome }: PostseasonRun, sport: Sport): string {
  if (outcome === null) return `Playing in the ${event}`;
  if (stage === "world_series" && outcome !== "eliminated")
    return outcome === "won" ? "National champions" : "National runners-up";
  if (outcome !== "won") return `Season ended in the ${event}`;
  return `Advanced to ${stage === "regional" ? "the super regionals" : WORLD_SERIES_CITIES[sport]}`;
}

/** How a team's season ended, or how far it has come. Returns `null` before its postseason. */
export function describeFinish({ runs, isInField }: TeamPostseason, sport: Sport): string | null {
  const lastRun = runs.at(-1);
  if (lastRun && lastRun.stage !== "conference_tournament")
    return describeNationalRun(lastRun, sport);
  if (isInField) return "Playing in the NCAA Tournament";
  if (!lastRun) return isInField === false ? "Missed the NCAA Tournament" : null;
  if (lastRun.outcome === "won") return `Won the ${lastRun.event}`;
  if (isInField === false) return `Season ended in the ${lastRun.event}`;
  return `Reached the ${lastRun.event}${lastRun.outcome === "runner_up" ? " final" : ""}`;
}
