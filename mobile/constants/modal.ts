import type { ModalProps } from "react-native";

/** A modal that covers the system bars. Without `supportedOrientations`, iOS rotates it to portrait. */
export const OVERLAY_MODAL_PROPS = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ["portrait", "portrait-upside-down", "landscape"],
} satisfies ModalProps;
