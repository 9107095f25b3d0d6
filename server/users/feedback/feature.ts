import type { Feature } from "../../platform/feature";
import { registerFeedbackAdminRoutes, registerFeedbackRoutes } from "./routes";

export const feedbackFeature: Feature = {
  registerRoutes: registerFeedbackRoutes,
  registerAdminRoutes: registerFeedbackAdminRoutes,
};
