import { addDays, formatLongDate } from "@chalkline/core/format/dates";
import { parsePollText } from "@chalkline/core/rankings/pollText";
import { pollPublicationSchema, type PollPublication } from "@chalkline/core/schemas/polls";
import {
  pollPreviewSchema,
  pollTextSchema,
  type PollPreview,
  type PollText,
} from "@chalkline/core/schemas/rankings";
import { buildSearchKey } from "@chalkline/core/search/searchKey";

import type { DataContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import type { Routes } from "../../platform/http/routes";
import { loadTeamMatcher } from "../../catalog/teams/teamMatcher";
import { lockPollDate, storePoll } from "./storePoll";

/** A poll dated further ahead, by a typing error, would hide every real poll until that date. */
const MAX_DAYS_AHEAD = 1;

async function previewPoll(context: DataContext, { sport, text }: PollText): Promise<PollPreview> {
  return { lines: parsePollText(text, await loadTeamMatcher(context.database, sport)) };
}

async function publishPoll(context: DataContext, entry: PollPublication): Promise<PollPreview> {
  const { sport, name, date } = entry;
  if (date > addDays(context.clock.now().toISOString(), MAX_DAYS_AHEAD)) {
    throw new HttpError(400, "invalid_poll", "A poll's date can't be in the future.");
  }
  const { lines } = await previewPoll(context, entry);
  const invalidLine = lines.find((line) => line.status === "invalid");
  if (invalidLine) {
    throw new HttpError(
      400,
      "invalid_poll",
      `Line ${invalidLine.lineNumber}: ${invalidLine.reason}`,
    );
  }
  const ranks = lines.filter((line) => line.status === "ranked");
  if (ranks.length === 0) throw new HttpError(400, "invalid_poll", "No line names a team.");

  await runTransaction(context, async (transaction) => {
    const current = await lockPollDate(transaction, sport, date);
    const isCorrection = current && buildSearchKey(current.name) === buildSearchKey(name);
    if (current && !(entry.replace ?? isCorrection)) {
      const message = `${current.name} is already published for ${formatLongDate(date)}.`;
      throw new HttpError(409, "poll_exists", message);
    }
    await storePoll(transaction, { sport, name, date, ranks }, "admin");
  });
  return { lines };
}

export function registerPollEntryRoutes(routes: Routes, context: DataContext): void {
  const schema = { tags: ["Admin"], response: { 200: pollPreviewSchema } };
  routes.post(
    "/polls/preview",
    { schema: { ...schema, summary: "Show how a pasted poll is read", body: pollTextSchema } },
    ({ body }) => previewPoll(context, body),
  );
  routes.post(
    "/polls",
    {
      schema: {
        ...schema,
        summary: "Publish or replace a date's poll",
        body: pollPublicationSchema,
      },
    },
    ({ body }) => publishPoll(context, body),
  );
}
