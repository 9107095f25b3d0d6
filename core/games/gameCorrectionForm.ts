import dayjs from "dayjs";
import { z } from "zod";

import { addDays } from "../format/dates";
import { hasStarted } from "./gameStatus";
import type { AdminGame, NewGame } from "../schemas/adminGames";
import { dateSchema } from "../schemas/common";
import type { GameCorrection } from "../schemas/feed";
import { inningSchema, runsSchema } from "../schemas/feedValues";
import { gameStatusSchema, stageSchema } from "../schemas/games";

function parseInteger(text: string, schema: z.ZodType<number>): number | undefined {
  return /^\d+$/.test(text) ? schema.safeParse(Number(text)).data : undefined;
}

/** `null` is automatic for `stage`, `neutral` and `conferenceGame`. */
export const gameFormSchema = z
  .object({
    status: gameStatusSchema,
    awayRuns: z.string().trim(),
    homeRuns: z.string().trim(),
    /** A final's number of innings, or "" if it is unknown. */
    inning: z.string().trim(),
    date: dateSchema,
    /** HH:mm in the admin's time zone, or "" for an unknown start. */
    time: z.string(),
    stage: stageSchema.nullable(),
    neutral: z.boolean().nullable(),
    conferenceGame: z.boolean().nullable(),
  })
  .superRefine((values, context) => {
    const { status, inning } = values;
    if (status === "final" && inning && parseInteger(inning, inningSchema) === undefined) {
      const message = `Enter 1 to ${inningSchema.maxValue} innings, or leave it empty.`;
      context.addIssue({ code: "custom", path: ["inning"], message });
    }
    const isScoreUnknown = status === "live" && !values.awayRuns && !values.homeRuns;
    if (!hasStarted(values) || isScoreUnknown) return;
    for (const field of ["awayRuns", "homeRuns"] as const) {
      if (parseInteger(values[field], runsSchema) !== undefined) continue;
      context.addIssue({ code: "custom", path: [field], message: "Enter the runs." });
    }
  });
export type GameFormValues = z.infer<typeof gameFormSchema>;

export const newGameFormSchema = gameFormSchema
  .safeExtend({ awayId: z.string(), homeId: z.string(), gameNumber: z.int() })
  .refine(({ awayId, homeId }) => awayId && homeId && awayId !== homeId, {
    path: ["homeId"],
    message: "Choose two teams.",
  });
export type NewGameFormValues = z.infer<typeof newGameFormSchema>;

export function buildGameFormValues({ game, heldFields: overrides }: AdminGame): GameFormValues {
  return {
    status: game.status,
    awayRuns: game.awayRuns?.toString() ?? "",
    homeRuns: game.homeRuns?.toString() ?? "",
    inning: game.status === "final" ? (game.inning?.toString() ?? "") : "",
    date: game.date,
    time: game.startTime ? dayjs(game.startTime).format("HH:mm") : "",
    stage: overrides?.stage ?? null,
    neutral: overrides?.neutral ?? null,
    conferenceGame: overrides?.conferenceGame ?? null,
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

/** Overrides only what the admin changed, so that the feeds keep updating the rest. */
export function buildCorrection(stored: GameFormValues, values: GameFormValues): GameCorrection {
  const hasChanged = (field: keyof GameFormValues) => values[field] !== stored[field];
  const isFinal = values.status === "final";
  // An admin who ends a game confirms its whole score.
  const setsRuns = (field: "awayRuns" | "homeRuns") =>
    hasStarted(values) && (hasChanged(field) || (isFinal && hasChanged("status")));
  return {
    ...(hasChanged("status") && { status: values.status }),
    ...(setsRuns("awayRuns") && { awayRuns: parseInteger(values.awayRuns, runsSchema) }),
    ...(setsRuns("homeRuns") && { homeRuns: parseInteger(values.homeRuns, runsSchema) }),
    ...(isFinal &&
      hasChanged("inning") && { inning: parseInteger(values.inning, inningSchema) ?? null }),
    ...(hasChanged("date") && { date: values.date }),
    ...((hasChanged("date") || hasChanged("time")) && { startTime: buildStartTime(values) }),
    ...(hasChanged("stage") && { stage: values.stage }),
    ...(hasChanged("neutral") && { neutral: values.neutral }),
    ...(hasChanged("conferenceGame") && { conferenceGame: values.conferenceGame }),
  };
}

export function buildNewGame(values: NewGameFormValues): NewGame {
  const { date, time, homeId, awayId, gameNumber, stage, neutral, conferenceGame } = values;
  const game = {
    date,
    homeId,
    awayId,
    stage,
    neutral,
    conferenceGame,
    ...(gameNumber > 1 && { gameNumber }),
    ...(time !== "" && { startTime: buildStartTime(values) }),
  };
  if (values.status !== "final") return { ...game, status: "scheduled" };
  return {
    ...game,
    status: "final",
    awayRuns: parseInteger(values.awayRuns, runsSchema),
    homeRuns: parseInteger(values.homeRuns, runsSchema),
    inning: parseInteger(values.inning, inningSchema),
  };
}
