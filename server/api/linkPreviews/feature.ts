import type { Feature } from "../../platform/feature";
import { registerPageRoutes } from "./pageRoutes";
import { registerPictureRoute } from "./pictureRoute";
import { createPreviewLoader } from "./previewLoader";

export const linkPreviewsFeature: Feature = {
  registerRoutes(routes, context) {
    const loadPreview = createPreviewLoader(context);
    registerPictureRoute(routes, context, loadPreview);
    if (context.webAppDirectory) registerPageRoutes(routes, context.webAppDirectory, loadPreview);
  },
};
