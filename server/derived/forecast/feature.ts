import type { Feature } from "../../platform/feature";
import { registerFitCommand } from "./commands";

export const forecastFeature: Feature = { registerCommands: registerFitCommand };
