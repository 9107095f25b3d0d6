import { Command } from "commander";

import { registerAccountCommands } from "../users/accounts/commands";
import { registerFeedCommands } from "../ingest/sources/feed/commands";
import { registerImportCommands } from "../ingest/sources/csv/commands";
import { runEntryPoint } from "../platform/startupError";

const program = new Command("npm run admin --").description(
  "Administers the Chalkline database at DATABASE_URL.",
);
registerAccountCommands(program);
registerFeedCommands(program);
registerImportCommands(program);

await runEntryPoint(() => program.parseAsync());
