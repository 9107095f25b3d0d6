import { getSeasonOfDate } from "@chalkline/core/sports";
import { useState } from "react";

import { AdminGate } from "@/components/admin/AdminGate";
import { BracketToolbar } from "@/components/bracket/BracketToolbar";
import { FieldForm } from "@/components/bracket/FieldForm";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useToday } from "@/hooks/useClock";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useGetBracketQuery } from "@/slices/bracket";

function BracketFieldEditor() {
  const [sport, setSport] = useSport();
  const currentSeason = getSeasonOfDate(useToday());
  const [season, setSeason] = useState(currentSeason);
  const playedSeasons = useTeams(sport).query.currentData?.seasons ?? [];
  const query = useGetBracketQuery({ sport, season });
  return (
    <Screen title="Bracket field" width="narrow" query={query}>
      <BracketToolbar
        sport={sport}
        season={season}
        seasons={[currentSeason, ...playedSeasons]}
        onSportChange={setSport}
        onSeasonChange={setSeason}
      />
      <QueryContent query={query}>
        {(bracket) => <FieldForm key={`${sport}-${season}`} sport={sport} bracket={bracket} />}
      </QueryContent>
    </Screen>
  );
}

export function AdminBracketScreen() {
  return (
    <AdminGate>
      <BracketFieldEditor />
    </AdminGate>
  );
}
