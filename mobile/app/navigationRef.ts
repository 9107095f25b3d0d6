import { createNavigationContainerRef } from "@react-navigation/native";

import type { RootStackParams } from "@/app/routes";

/** Navigates from outside React, such as from a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
