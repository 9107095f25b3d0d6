import { listSites } from "@chalkline/core/tournaments/progress";
import { parseSiteId } from "@chalkline/core/tournaments/siteIds";
import { useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { buildLink } from "@/app/screenLink";
import { BracketSkeleton } from "@/components/bracket/BracketSkeleton";
import { BracketViewButton, SiteBracket } from "@/components/bracket/SiteBracket";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useTournament } from "@/hooks/useTournament";

/** The tree of one regional, one super regional or the World Series. */
export function BracketSiteScreen({ route }: ScreenProps<"BracketSite">) {
  const { siteId } = route.params;
  const { sport, season } = parseSiteId(siteId);
  const [isList, setIsList] = useState(false);
  const query = useTournament({ sport, season });
  const site = query.currentData && listSites(query.currentData).find(({ id }) => id === siteId);

  return (
    <Screen
      title={site?.name ?? "Tournament"}
      width="full"
      isScrollable={false}
      query={query}
      headerRight={site && <BracketViewButton isList={isList} onChange={setIsList} />}
    >
      <QueryContent query={query} skeleton={<BracketSkeleton />}>
        {(tournament) =>
          site ? (
            <SiteBracket sport={sport} season={tournament.season} site={site} isList={isList} />
          ) : (
            <EmptyState
              icon="trophy-outline"
              accent="amber"
              title="This bracket has moved"
              message="Its teams have changed since the link was made."
              action={{
                label: "See the tournament",
                link: buildLink("Bracket", { sport, season }, { pop: true }),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
