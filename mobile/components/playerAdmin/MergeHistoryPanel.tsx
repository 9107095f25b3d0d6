import type { Sport } from "@chalkline/core/games/sports";
import type { MergeRecord } from "@chalkline/core/schemas/playerAdmin";
import type { Team } from "@chalkline/core/schemas/teams";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AdminCard } from "@/components/admin/AdminCard";
import { formatTimestamp } from "@/components/admin/formatTimestamp";
import { PagedList } from "@/components/admin/PagedList";
import { StatusPill } from "@/components/admin/StatusPill";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EmptyState } from "@/components/ui/EmptyState";
import { TeamMark } from "@/components/ui/TeamMark";
import { useToast } from "@/components/ui/Toast";
import { useTeams } from "@/hooks/useTeams";
import {
  useListPlayerMergesInfiniteQuery,
  useUndoPlayerMergeMutation,
} from "@/slices/adminPlayers";
import { joinDetails } from "@/utils/joinDetails";

function UndoDialog({ merge, onClose }: { merge: MergeRecord; onClose: () => void }) {
  const showToast = useToast();
  const [undoMerge, { isLoading, error }] = useUndoPlayerMergeMutation();

  async function restorePage() {
    if ((await undoMerge(merge.duplicateId)).error) return;
    onClose();
    showToast({ message: `${merge.duplicateName} has a page again` });
  }

  return (
    <ConfirmDialog
      isOpen
      title="Undo this merge?"
      message={`${merge.duplicateName} gets a page again, with its games, followers and claims. It then stays apart from ${merge.keptName}.`}
      confirmLabel="Undo merge"
      isLoading={isLoading}
      onConfirm={() => void restorePage()}
      onCancel={onClose}
      error={error}
    />
  );
}

interface MergeCardProps {
  merge: MergeRecord;
  team: Team | undefined;
  onUndo: () => void;
}

function MergeCard({ merge, team, onUndo }: MergeCardProps) {
  const title = `${merge.duplicateName} into ${merge.keptName}`;
  return (
    <AdminCard
      title={title}
      subtitle={joinDetails(team?.short, formatTimestamp(merge.mergedAt))}
      leading={team && <TeamMark team={team} size={36} />}
    >
      <View style={styles.footer}>
        <View>
          {merge.isAutomatic ? (
            <StatusPill tone="neutral" label="Automatic" />
          ) : (
            <StatusPill tone="edited" label="By an admin" />
          )}
        </View>
        <Button
          variant="secondary"
          icon="arrow-undo"
          label="Undo"
          aria-label={`Undo ${title}`}
          onPress={onUndo}
        />
      </View>
    </AdminCard>
  );
}

export function MergeHistoryPanel({ sport }: { sport: Sport }) {
  const query = useListPlayerMergesInfiniteQuery(sport);
  const { getTeam } = useTeams(sport);
  const [mergeToUndo, setMergeToUndo] = useState<MergeRecord | null>(null);
  return (
    <>
      <PagedList
        query={query}
        renderPage={({ merges }) =>
          merges.map((merge) => (
            <MergeCard
              key={merge.duplicateId}
              team={merge.teamId ? getTeam(merge.teamId) : undefined}
              merge={merge}
              onUndo={() => setMergeToUndo(merge)}
            />
          ))
        }
        emptyState={
          <EmptyState
            icon="git-merge"
            title="No merges yet"
            message="Merged pages are listed here, so that you can undo a mistake."
          />
        }
      />
      {mergeToUndo && <UndoDialog merge={mergeToUndo} onClose={() => setMergeToUndo(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
