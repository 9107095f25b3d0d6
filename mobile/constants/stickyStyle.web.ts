import { SPACING } from "@/constants/layout";

export const STICKY_STYLE = { position: "sticky", top: SPACING.gutter };
