import type { TeamDetail } from "@chalkline/core/schemas/teams";

import { TeamStats } from "@/components/leaders/TeamStats";

export function StatsTab({ detail: { team, season } }: { detail: TeamDetail }) {
  return <TeamStats teamId={team.id} season={season} />;
}
