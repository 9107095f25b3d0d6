import type { Command } from "commander";

import { feedKeyNameSchema } from "@chalkline/core/schemas/feedKeys";

import type { DataContext } from "../../../platform/context";
import type { DatabaseRunner } from "../../../platform/feature";
import { StartupError } from "../../../platform/startupError";
import { createFeedKey, listFeedKeys, revokeFeedKeys } from "./feedKeys";

async function printNewKey(context: DataContext, name: string, teamId?: string): Promise<void> {
  const nameIssue = feedKeyNameSchema.safeParse(name).error?.issues[0];
  if (nameIssue) throw new StartupError(nameIssue.message);
  if (teamId !== undefined) {
    await context.database
      .selectFrom("teams")
      .select("id")
      .where("id", "=", teamId)
      .executeTakeFirstOrThrow(
        () => new StartupError(`No team has the id "${teamId}". An id looks like baseball-lsu.`),
      );
  }
  const key = await createFeedKey(context, name, teamId);
  console.log(`Feed key "${name}" for ${teamId ?? "all teams"}. It is shown only once:\n${key}`);
}

async function printKeys({ database }: DataContext): Promise<void> {
  const keys = await listFeedKeys(database);
  if (keys.length === 0) console.log("There are no feed keys.");
  for (const { id, name, teamId, createdAt, revokedAt } of keys) {
    const status = revokedAt ? `revoked ${revokedAt}` : "active";
    console.log([id, name, teamId ?? "all teams", `created ${createdAt}`, status].join("\t"));
  }
}

async function revokeKeys(context: DataContext, idOrName: string): Promise<void> {
  const keyCount = await revokeFeedKeys(context, idOrName);
  if (keyCount === 0)
    throw new StartupError(`No active feed key has the id or name "${idOrName}".`);
  console.log(`Revoked ${keyCount} feed ${keyCount === 1 ? "key" : "keys"}.`);
}

export function registerFeedCommands(program: Command, runWithDatabase: DatabaseRunner): void {
  program
    .command("feed-key <name>")
    .description("create a feed key and print it")
    .option("--team <id>", "allow only this team's games, as in baseball-lsu")
    .action((name: string, options: { team?: string }) =>
      runWithDatabase((context) => printNewKey(context, name, options.team)),
    );
  program
    .command("list-feed-keys")
    .description("list the feed keys")
    .action(() => runWithDatabase(printKeys));
  program
    .command("revoke-feed-key <id-or-name>")
    .description("revoke one feed key by id, or all keys with a name")
    .action((idOrName: string) => runWithDatabase((context) => revokeKeys(context, idOrName)));
}
