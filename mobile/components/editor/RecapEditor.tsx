import { formatUpdateTime } from "@chalkline/core/format/dates";
import { type AdminRecap, recapFormSchema } from "@chalkline/core/schemas/recaps";

import { buildLink } from "@/app/screenLink";
import { AdminCard } from "@/components/admin/AdminCard";
import { StatusPill } from "@/components/admin/StatusPill";
import { ConflictCard } from "@/components/editor/ConflictCard";
import { DraftStatus } from "@/components/editor/DraftStatus";
import { EditorFooter } from "@/components/editor/EditorFooter";
import { formatRecapDate, formatRecapScore } from "@/components/editor/recapLabels";
import { StoryExcerpt } from "@/components/editor/StoryExcerpt";
import { StoryFields } from "@/components/editor/StoryFields";
import { RecapStatusPill } from "@/components/editor/StoryStatusPills";
import { Button } from "@/components/ui/Button";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import { useClock } from "@/hooks/useClock";
import { useDraft } from "@/hooks/useDraft";
import { useAppDispatch } from "@/hooks/useStore";
import {
  adminRecapsApi,
  useRestoreRecapMutation,
  useSaveRecapMutation,
} from "@/slices/adminRecaps";
import type { QueryState } from "@/slices/api";

const REVIEW_NOTICE =
  "The game was corrected, or a team’s next game changed, after this recap was edited. Check it, then save.";

function describeLastEdit({ version, editedAt, editedBy }: AdminRecap, now: number): string {
  if (version === 0) return "Fans see it as soon as you save";
  if (!editedAt) return "Follows corrections until you edit it";
  return `Saved ${formatUpdateTime(editedAt, now)}${editedBy ? ` by ${editedBy}` : ""}`;
}

export function RecapEditor({ recap, query }: { recap: AdminRecap; query: QueryState }) {
  const { gameId } = recap;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const draft = useDraft(`recap:${gameId}`, recap);
  const [saveRecap, saving] = useSaveRecapMutation();
  const [restoreRecap, restoration] = useRestoreRecapMutation();
  const savedLabel = useClock((now) => describeLastEdit(recap, now));

  async function finishRequest(
    request: Promise<{ data?: { recap: AdminRecap } }>,
    message: string,
  ) {
    const { data } = await request;
    if (!data) return;
    dispatch(
      adminRecapsApi.util.upsertQueryEntries([
        { endpointName: "getAdminRecap", arg: gameId, value: data },
      ]),
    );
    draft.discardChanges();
    showToast({ message });
  }

  function saveChanges() {
    const form = draft.validateValues(recapFormSchema);
    if (!form) return;
    void finishRequest(
      saveRecap({ ...form, gameId, version: draft.values.version }),
      "Recap saved",
    );
  }

  const isNew = recap.version === 0;
  const footer = (
    <EditorFooter draft={draft} saveError={saving.error}>
      <Button
        label={recap.needsReview && !draft.hasChanges ? "Mark as reviewed" : "Save recap"}
        disabled={draft.hasConflict || !(draft.hasChanges || recap.needsReview)}
        isLoading={saving.isLoading}
        onPress={saveChanges}
      />
    </EditorFooter>
  );

  return (
    <Screen title={isNew ? "Write recap" : "Edit recap"} query={query} footer={footer}>
      <DraftStatus
        draft={draft}
        pill={
          isNew ? <StatusPill tone="pending" label="Draft" /> : <RecapStatusPill recap={recap} />
        }
        savedLabel={savedLabel}
      />
      <ConflictCard draft={draft} />
      {recap.needsReview && <Notice tone="warning" message={REVIEW_NOTICE} />}
      <AdminCard
        title={formatRecapScore(recap)}
        subtitle={formatRecapDate(recap)}
        leading={<IconTile icon="baseball" />}
        link={buildLink("Game", { gameId, tab: "box" })}
      />
      <StoryFields
        draft={draft}
        bodyHint="Plain text. A blank line starts a paragraph."
        isSaving={saving.isLoading}
      />
      {recap.editedAt !== null && recap.generated && (
        <AdminCard title="Automatic recap" subtitle="Written from the game as it stands now">
          <StoryExcerpt {...recap.generated} />
          <ConfirmedAction
            label="Use the automatic recap"
            icon="refresh"
            variant="secondary"
            title="Replace the edited recap?"
            message="The edited text will be lost, and the recap will follow corrections again."
            confirmLabel="Replace"
            mutation={restoration}
            onConfirm={() => void finishRequest(restoreRecap(recap), "Automatic recap restored")}
          />
        </AdminCard>
      )}
    </Screen>
  );
}
