import type { Feature } from "../feature";
import { registerFeedbackAdminRoutes, registerFeedbackRoutes } from "./routes";

export const feedbackFeature: Feature = {
  registerRoutes: registerFeedbackRoutes,
  registerAdminRoutes: registerFeedbackAdminRoutes,
};
