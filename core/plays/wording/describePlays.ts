import type { TextSpan } from "../../schemas/plays";
import type { Base } from "../playDetails";
import type { PlayEvent, Substitution } from "../types";
import { describeAction } from "./describeAction";
import { expandScorerText } from "./expandScorerText";
import { BASE_NAMES, LINEUP_ROLES, POSITION_NAMES } from "./positionNames";
import { buildRunnerNames, type RunnerNames } from "./runnerNames";
import { convertToSpans, type Sentence } from "./sentence";

const ENTRY_VERBS = { p: " came in to pitch", ph: " pinch-hit", pr: " pinch-ran" };

function describeSubstitution({ incoming, outgoing, position }: Substitution): Sentence | null {
  if (!incoming) return outgoing ? [outgoing, " left the lineup."] : [];
  if (position === "p" || position === "ph" || position === "pr") {
    return [incoming, ENTRY_VERBS[position], ...(outgoing ? [" for ", outgoing] : []), "."];
  }
  const role = position ? ` ${LINEUP_ROLES[position]}` : "";
  if (outgoing) return [incoming, " replaced ", outgoing, role, "."];
  return position && [incoming, " took over", role, "."];
}

function describePlacedRunner({ runnersBefore, runnersAfter }: PlayEvent): Sentence | null {
  const runner = runnersAfter?.find((player) => player && !runnersBefore?.includes(player));
  if (!runnersAfter || !runner) return null;
  return [runner, ` was placed on ${BASE_NAMES[(runnersAfter.indexOf(runner) + 1) as Base]}.`];
}

function buildSentence(event: PlayEvent, runnerNames: RunnerNames): Sentence | null {
  switch (event.kind) {
    case "plate_appearance":
    case "baserunning":
      return describeAction(event, runnerNames);
    case "substitution":
      return event.substitution && describeSubstitution(event.substitution);
    case "placed_runner":
      return describePlacedRunner(event);
    case "dropped_foul": {
      const position = event.errors[0]?.position;
      return [
        `A foul ball was dropped${position ? ` by ${POSITION_NAMES[position].fielder}` : ""}.`,
      ];
    }
    case "mound_visit":
    case "note":
    case "unreadable":
      return null;
  }
}

/** Words each event of a game without scorer's codes. One whose `text` says nothing gets no spans. */
export function describePlays(events: readonly (PlayEvent & { text: string })[]): TextSpan[][] {
  const runnerNames = buildRunnerNames(events);
  return events.map((event) =>
    convertToSpans(buildSentence(event, runnerNames) ?? [expandScorerText(event.text)]),
  );
}
