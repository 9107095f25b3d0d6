import type { Game, Stage } from "../schemas/games";

const STAGE_LABELS: Record<Exclude<Stage, "regular">, string> = {
  exhibition: "Exhibition",
  conference_tournament: "Conference tournament",
  regional: "Regional",
  super_regional: "Super regional",
  world_series: "World Series",
};

/** The rounds of the NCAA tournament, in order. */
export const NATIONAL_STAGES = ["regional", "super_regional", "world_series"] as const;
export type NationalStage = (typeof NATIONAL_STAGES)[number];

export function isNationalStage(stage: Stage | null): stage is NationalStage {
  return NATIONAL_STAGES.some((nationalStage) => nationalStage === stage);
}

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
