import { Command } from "commander";

import { FEATURES } from "../features";
import { runEntryPoint } from "../platform/startupError";
import { runWithDatabase } from "./runWithDatabase";

const program = new Command("npm run admin --").description(
  "Administers the Chalkline database at DATABASE_URL.",
);
for (const feature of FEATURES) feature.registerCommands?.(program, runWithDatabase);

await runEntryPoint(() => program.parseAsync());
