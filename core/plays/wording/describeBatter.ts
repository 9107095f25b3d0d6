import type { BattedBall, PlateAppearance } from "../playDetails";
import type { PlayEvent } from "../types";
import { BASE_NAMES, POSITION_NAMES } from "./positionNames";

const OUT_VERBS: Record<BattedBall, string> = {
  ground: "grounded",
  fly: "flied",
  line: "lined",
  pop: "popped",
  foul: "fouled",
  infield_fly: "popped",
};

const HOME_RUNS: Record<number, string> = {
  2: "hit a two-run home run",
  3: "hit a three-run home run",
  4: "hit a grand slam",
};

/** Starts with a space, unless it is empty. */
function describeDirection({ direction, fielders: [fielder] }: PlateAppearance): string {
  if (direction) return ` ${direction.replace(/^to (?=pitcher|catcher)/, "to the ")}`;
  return fielder ? ` to ${POSITION_NAMES[fielder].location}` : "";
}

function describeMultipleOuts(plateAppearance: PlateAppearance, outCount: number): string {
  const { battedBall, fielders, isBunt } = plateAppearance;
  const verb = isBunt ? "bunted" : battedBall ? OUT_VERBS[battedBall] : "hit";
  const play = `${verb} into a ${outCount === 2 ? "double" : "triple"} play`;
  if (fielders.length < 2) return play + describeDirection(plateAppearance);
  const relay = fielders.map((fielder) => POSITION_NAMES[fielder].location.replace("the ", ""));
  return `${play}, ${relay.join(" to ")}`;
}

function describeOut(plateAppearance: PlateAppearance, outCount: number): string | null {
  if (outCount > 1) return describeMultipleOuts(plateAppearance, outCount);
  const { battedBall, isBunt } = plateAppearance;
  if (battedBall === null) return null;
  const direction = describeDirection(plateAppearance);
  if (isBunt) return `was out on a bunt${direction}`;
  const rule = battedBall === "infield_fly" ? " on an infield fly" : "";
  return `${OUT_VERBS[battedBall]} out${direction}${rule}`;
}

/** How a batter who had no hit or walk got on base. */
function describeReaching({ batterOutcome, fielders }: PlateAppearance, event: PlayEvent): string {
  const [move] = event.moves;
  const base = move?.to && move.to > 1 && move.steps.length === 0 ? ` ${BASE_NAMES[move.to]}` : "";
  if (batterOutcome === "fielders_choice") return `reached${base} on a fielder’s choice`;
  const culprit = fielders[0] ? ` by ${POSITION_NAMES[fielders[0]].fielder}` : "";
  return `reached${base} on an error${culprit}`;
}

/** The predicate that follows the batter's name. Null for an out of no known kind. */
export function describeBatter(plateAppearance: PlateAppearance, event: PlayEvent): string | null {
  const { result, strikeoutKind } = plateAppearance;
  const direction = describeDirection(plateAppearance);
  switch (result) {
    case "single":
      return (plateAppearance.isBunt ? "bunted for a single" : "singled") + direction;
    case "double":
      return (
        (plateAppearance.isGroundRuleDouble ? "hit a ground-rule double" : "doubled") + direction
      );
    case "triple":
      return `tripled${direction}`;
    case "home_run":
      if (plateAppearance.isInsideThePark) return `hit an inside-the-park home run${direction}`;
      return (HOME_RUNS[event.runsScored] ?? "homered") + direction;
    case "walk":
      return plateAppearance.isIntentionalWalk ? "was walked intentionally" : "walked";
    case "hit_by_pitch":
      return "was hit by a pitch";
    case "strikeout":
      return strikeoutKind ? `struck out ${strikeoutKind}` : "struck out";
    case "sacrifice_fly":
      return `hit a sacrifice fly${direction}`;
    case "sacrifice_bunt":
      return plateAppearance.batterOutcome === "out"
        ? `laid down a sacrifice bunt${direction}`
        : `${describeReaching(plateAppearance, event)} after a sacrifice bunt`;
    case "error":
      return describeReaching(plateAppearance, event);
    case "fielders_choice":
      return describeReaching(plateAppearance, event) + direction;
    case "interference":
      return "reached on interference";
    case "out":
      return describeOut(plateAppearance, event.outsRecorded);
  }
}
