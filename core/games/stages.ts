import type { Game, Stage } from "../schemas/games";

const STAGE_LABELS: Record<Exclude<Stage, "regular">, string> = {
  exhibition: "Exhibition",
  conference_tournament: "Conference tournament",
  regional: "Regional",
  super_regional: "Super regional",
  world_series: "World Series",
};

export function isTournamentStage(stage: Stage): boolean {
  return stage !== "regular" && stage !== "exhibition";
}

/** The id of the team that is at home, whoever bats last, or `null` at a neutral site. */
export function getHostId(
  game: Pick<Game, "homeId" | "awayId" | "neutral" | "hostBatsFirst">,
): string | null {
  if (game.neutral) return null;
  return game.hostBatsFirst ? game.awayId : game.homeId;
}

/** "Regional" or "Exhibition". Returns `null` for the regular season. */
export function formatStage(stage: Stage): string | null {
  return stage === "regular" ? null : STAGE_LABELS[stage];
}
