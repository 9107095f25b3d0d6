import type { Sport } from "@chalkline/core/games/sports";
import type { AdminTournament, StatedSite } from "@chalkline/core/schemas/tournament";
import { listSites } from "@chalkline/core/tournaments/progress";
import { buildSiteId } from "@chalkline/core/tournaments/siteIds";

import { buildLink } from "@/app/screenLink";
import { listUndecidedEntrants } from "@/components/bracket/labels";
import { findStatedSite } from "@/components/bracketAdmin/siteDrafts";
import { Pill } from "@/components/ui/Pill";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useTeams } from "@/hooks/useTeams";

interface SiteRowsProps {
  sport: Sport;
  stage: StatedSite["stage"];
  tournament: AdminTournament;
}

/** A round's sites, each of which opens its editor. */
export function SiteRows({ sport, stage, tournament }: SiteRowsProps) {
  const { season } = tournament;
  const { getTeam } = useTeams(sport, season);
  const buildEditorLink = (siteId: string) =>
    buildLink("AdminBracketSite", { siteId, round: stage });

  return (
    <SettingsGroup>
      {listSites(tournament)
        .filter((site) => site.stage === stage)
        .map((site) => (
          <SettingsRow
            key={site.id}
            icon="location"
            accent="slate"
            label={site.name}
            hint={[
              ...site.teamIds.map((id) => getTeam(id).short),
              ...listUndecidedEntrants(site),
            ].join(", ")}
            control={findStatedSite(tournament, site) && <Pill label="Set" accent="amber" />}
            link={buildEditorLink(site.id)}
          />
        ))}
      <SettingsRow
        icon="add"
        label={stage === "regional" ? "Add a regional" : "Add a super regional"}
        link={buildEditorLink(buildSiteId({ sport, season }))}
      />
    </SettingsGroup>
  );
}
