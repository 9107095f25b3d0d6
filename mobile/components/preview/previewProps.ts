import type { GamePreview } from "@chalkline/core/schemas/preview";

import type { GameTeams } from "@/hooks/useGameTeams";

export interface PreviewProps {
  teams: GameTeams;
  preview: GamePreview;
}
