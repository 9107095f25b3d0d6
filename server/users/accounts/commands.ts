import { InvalidArgumentError, type Command } from "commander";

import { emailSchema } from "@chalkline/core/schemas/accounts";

import type { DatabaseRunner } from "../../platform/feature";
import { StartupError } from "../../platform/startupError";
import { grantAdminRole, revokeAdminRole } from "./roles";

function parseEmailArgument(value: string): string {
  const result = emailSchema.safeParse(value);
  if (!result.success) throw new InvalidArgumentError("It must be an e-mail address.");
  return result.data;
}

export function registerAccountCommands(program: Command, runWithDatabase: DatabaseRunner): void {
  program
    .command("grant")
    .description("make an account an admin, creating it if needed")
    .argument("<email>", "the account's e-mail address", parseEmailArgument)
    .action((email: string) =>
      runWithDatabase(async (context) => {
        await grantAdminRole(context, email);
        console.log(`${email} is now an admin.`);
      }),
    );

  program
    .command("revoke-admin")
    .description("make an admin a fan again")
    .argument("<email>", "the admin's e-mail address", parseEmailArgument)
    .action((email: string) =>
      runWithDatabase(async (context) => {
        const wasAdmin = await revokeAdminRole(context, email);
        if (!wasAdmin) throw new StartupError(`${email} is not an admin.`);
        console.log(`${email} is no longer an admin.`);
      }),
    );
}
