import { getSeasonOfDate } from "@chalkline/core/games/sports";
import { type StatedSite, statedSiteSchema } from "@chalkline/core/schemas/tournament";
import { listSites } from "@chalkline/core/tournaments/progress";
import { parseSiteId } from "@chalkline/core/tournaments/siteIds";
import { useEffect, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { ResetAction } from "@/components/bracketAdmin/ResetAction";
import { createSiteDraft, findStatedSite } from "@/components/bracketAdmin/siteDrafts";
import { SiteFields } from "@/components/bracketAdmin/SiteFields";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import { useToday } from "@/hooks/useClock";
import { useTeams } from "@/hooks/useTeams";
import {
  useDeleteSiteMutation,
  useGetAdminTournamentQuery,
  useSaveSiteMutation,
} from "@/slices/adminTournament";
import { getErrorMessage } from "@/utils/apiError";

/** Edits a site of `round`. With the id of the whole tournament, it adds one. */
function SiteEditor({ navigation, route }: ScreenProps<"AdminBracketSite">) {
  const { siteId, round } = route.params;
  const currentSeason = getSeasonOfDate(useToday());
  const { sport, season = currentSeason } = parseSiteId(siteId);
  const showToast = useToast();
  const { teams } = useTeams(sport, season);
  const query = useGetAdminTournamentQuery({ sport, season });
  const [saveSite, saving] = useSaveSiteMutation();
  const [deleteSite, deletion] = useDeleteSiteMutation();
  const [editedSite, setEditedSite] = useState<StatedSite>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const tournament = query.currentData;
  const stage = round === "super_regional" ? round : "regional";
  const site =
    tournament &&
    listSites(tournament).find((other) => other.id === siteId && other.stage === stage);
  const statedTeamId = site && findStatedSite(tournament, site)?.teamIds[0];
  const draft = editedSite ?? (tournament && createSiteDraft(tournament, stage, site));

  // The screen closes after the render in which `DiscardGuard` has let go.
  const isDone = saving.isSuccess || deletion.isSuccess;
  useEffect(() => {
    if (isDone) navigation.popTo("AdminBracket");
  }, [isDone, navigation]);

  function editSite(changed: StatedSite) {
    setErrorMessage(undefined);
    setEditedSite(changed);
  }

  async function submitSite() {
    const parsed = statedSiteSchema.safeParse(draft);
    setErrorMessage(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;
    const { error } = await saveSite({ sport, season, site: parsed.data });
    if (error) setErrorMessage(getErrorMessage(error));
    else showToast({ message: "The site is set." });
  }

  const footer = draft && (
    <>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <ActionRow>
        <Button
          label="Save the site"
          isLoading={saving.isLoading}
          onPress={() => void submitSite()}
        />
      </ActionRow>
    </>
  );
  return (
    <Screen title={site?.name ?? "New site"} query={query} footer={footer}>
      <Notice message="Saving replaces anything set earlier for another site with one of these teams." />
      <QueryContent query={query}>
        {() => draft && <SiteFields site={draft} teams={teams} onChange={editSite} />}
      </QueryContent>
      {statedTeamId && !isDone && (
        <ResetAction
          mutation={deletion}
          onConfirm={() => void deleteSite({ sport, season, stage, teamId: statedTeamId })}
        />
      )}
      <DiscardGuard hasChanges={editedSite !== undefined && !isDone} />
    </Screen>
  );
}

export const AdminBracketSiteScreen = withAdminGate(SiteEditor);
