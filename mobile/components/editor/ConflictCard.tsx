import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { ConflictImage } from "@/components/editor/ConflictImage";
import { StoryExcerpt } from "@/components/editor/StoryExcerpt";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import type { DraftState } from "@/hooks/useDraft";

/** Shows the version that reached the server after the draft began, and asks which one to keep. */
export function ConflictCard({ draft }: { draft: DraftState }) {
  if (!draft.hasConflict) return null;
  return (
    <AdminCard
      title="A newer version was saved"
      subtitle="Your text is still below. Keep it, and your next save replaces this one."
      leading={<IconTile icon="git-compare" accent="amber" />}
    >
      <StoryExcerpt {...draft.saved} />
      {draft.saved.heroImageId !== draft.values.heroImageId && (
        <ConflictImage imageId={draft.saved.heroImageId} />
      )}
      <ActionRow>
        <Button label="Discard mine" variant="secondary" onPress={draft.discardChanges} />
        <Button
          label="Keep mine"
          onPress={() => draft.updateValues({ version: draft.saved.version })}
        />
      </ActionRow>
    </AdminCard>
  );
}
