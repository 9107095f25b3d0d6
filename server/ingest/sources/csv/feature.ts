import type { Feature } from "../../../platform/feature";
import { registerImportCommands } from "./commands";

export const csvImportFeature: Feature = { registerCommands: registerImportCommands };
