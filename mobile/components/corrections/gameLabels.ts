import { formatStage } from "@chalkline/core/games/stages";
import type { LabelName } from "@chalkline/core/games/updates/trackedGame";
import { type Stage, stageSchema } from "@chalkline/core/schemas/games";

import type { Choice, ChoiceOption } from "@/components/corrections/ChoiceRow";

/** `null` is automatic. */
export type LabelValue = Stage | boolean | null;

export const GAME_LABELS: Record<LabelName, Choice<LabelValue>> = {
  stage: {
    title: "Stage",
    icon: "trophy",
    accent: "amber",
    options: stageSchema.options.map((stage) => ({
      value: stage,
      label: formatStage(stage) ?? "Regular season",
      hint: stage === "exhibition" ? "Counts in no record, rating or stat line" : undefined,
    })),
  },
  neutral: {
    title: "Site",
    icon: "location",
    accent: "teal",
    options: [
      { value: false, label: "Home field", hint: "The home team has an edge in the ratings" },
      { value: true, label: "Neutral site", hint: "No home edge in the ratings" },
    ],
  },
  conferenceGame: {
    title: "Conference play",
    icon: "people",
    accent: "violet",
    options: [
      { value: true, label: "Conference game", hint: "Counts in the conference standings" },
      { value: false, label: "Non-conference", hint: "Counts only in overall records" },
    ],
  },
};

export function findLabelOption(
  name: LabelName,
  value: LabelValue | undefined,
): ChoiceOption<LabelValue> | undefined {
  return GAME_LABELS[name].options.find((option) => option.value === value);
}
