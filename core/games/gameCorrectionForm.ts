import dayjs from "dayjs";
import { z } from "zod";

import { addDays } from "../format/dates";
import { hasStarted } from "./gameStatus";
import { dateSchema } from "../schemas/common";
import { gameCorrectionSchema, type GameCorrection } from "../schemas/feed";
import { gameStatusSchema, type Game } from "../schemas/games";

function parseRuns(text: string): number | undefined {
  return /^\d+$/.test(text)
    ? gameCorrectionSchema.shape.homeRuns.safeParse(Number(text)).data
    : undefined;
}

export const gameFormSchema = z
  .object({
    status: gameStatusSchema,
    awayRuns: z.string().trim(),
    homeRuns: z.string().trim(),
    date: dateSchema,
    /** HH:mm in the admin's time zone, or "" for an unknown start. */
    time: z.string(),
    neutral: z.boolean(),
    conferenceGame: z.boolean().nullable(),
  })
  .superRefine((values, context) => {
    const isScoreUnknown = values.status === "live" && !values.awayRuns && !values.homeRuns;
    if (!hasStarted(values) || isScoreUnknown) return;
    for (const field of ["awayRuns", "homeRuns"] as const) {
      if (parseRuns(values[field]) !== undefined) continue;
      context.addIssue({ code: "custom", path: [field], message: "Enter the runs." });
    }
  });
export type GameFormValues = z.infer<typeof gameFormSchema>;

export function buildGameFormValues(game: Game): GameFormValues {
  return {
    status: game.status,
    awayRuns: game.awayRuns?.toString() ?? "",
    homeRuns: game.homeRuns?.toString() ?? "",
    date: game.date,
    time: game.startTime ? dayjs(game.startTime).format("HH:mm") : "",
    neutral: game.neutral,
    conferenceGame: game.conferenceGame,
  };
}

/**
 * `date` is the venue's and `time` the admin's, whose own date may differ. From Florida to Hawaii,
 * a date's games start within 24 hours of 10:00 UTC.
 */
function buildStartTime({ date, time }: GameFormValues): string | null {
  if (time === "") return null;
  const earliestStart = dayjs(`${date}T10:00:00Z`);
  const start = [-1, 0, 1]
    .map((dayOffset) => dayjs(`${addDays(date, dayOffset)}T${time}`))
    .find((candidate) => !candidate.isBefore(earliestStart));
  return start?.toISOString() ?? null;
}

/** Holds only what the admin changed, so that the feeds keep updating the rest. */
export function buildCorrection(initial: GameFormValues, values: GameFormValues): GameCorrection {
  const hasChanged = (...fields: (keyof GameFormValues)[]) =>
    fields.some((field) => values[field] !== initial[field]);
  const score = { awayRuns: parseRuns(values.awayRuns), homeRuns: parseRuns(values.homeRuns) };
  return {
    ...(hasChanged("status") && { status: values.status }),
    ...(hasChanged("awayRuns", "homeRuns") && hasStarted(values) && score),
    ...(hasChanged("date") && { date: values.date }),
    ...(hasChanged("date", "time") && { startTime: buildStartTime(values) }),
    ...(hasChanged("neutral") && { neutral: values.neutral }),
    ...(hasChanged("conferenceGame") && { conferenceGame: values.conferenceGame }),
  };
}
