import type { ReactNode } from "react";

import type { GameTab } from "@/app/routes";

/** What both layouts of the Game screen arrange. */
export interface GameLayoutProps {
  overview: ReactNode;
  tabs: ReactNode;
  /** The selected tab, which `content` shows. */
  tab: GameTab;
  content: ReactNode;
  onRefresh: () => unknown;
}
