import type { TabParams } from "@/app/routes";
import type { IconName } from "@/components/ui/Icon";
import type { AccentName } from "@/constants/theme";

export interface Tab {
  name: keyof TabParams;
  icon: IconName;
  selectedIcon: IconName;
  accent: AccentName;
}

export const TABS: Tab[] = [
  { name: "Scores", icon: "baseball-outline", selectedIcon: "baseball", accent: "blue" },
  { name: "Rankings", icon: "podium-outline", selectedIcon: "podium", accent: "violet" },
  { name: "Standings", icon: "list-outline", selectedIcon: "list", accent: "amber" },
  { name: "Following", icon: "star-outline", selectedIcon: "star", accent: "green" },
  { name: "More", icon: "grid-outline", selectedIcon: "grid", accent: "slate" },
];
