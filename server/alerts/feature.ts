import type { Feature } from "../feature";
import { registerAlertRoutes } from "./routes";

export const alertsFeature: Feature = { registerRoutes: registerAlertRoutes };
