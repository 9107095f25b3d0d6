import type { Feature } from "../../../platform/feature";
import { registerLogoRoute } from "./logos";
import { startPuller } from "./puller";

export const nationalFeedFeature: Feature = {
  registerRoutes: registerLogoRoute,
  startWorkers(context) {
    const url = context.settings.NCAA_API_URL;
    if (url) return startPuller(context, url);
  },
};
