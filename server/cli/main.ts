import { Command } from "commander";

import { registerAccountCommands } from "../accounts/commands";
import { registerFeedCommands } from "../feed/commands";
import { registerImportCommands } from "../imports/commands";
import { runEntryPoint } from "../startupError";

const program = new Command("npm run admin --").description(
  "Administers the Chalkline database at DATABASE_URL.",
);
registerAccountCommands(program);
registerFeedCommands(program);
registerImportCommands(program);

await runEntryPoint(() => program.parseAsync());
