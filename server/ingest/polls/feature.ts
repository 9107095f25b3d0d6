import type { Feature } from "../../platform/feature";
import { registerPollEntryRoutes } from "./pollEntry";

export const pollEntryFeature: Feature = { registerAdminRoutes: registerPollEntryRoutes };
