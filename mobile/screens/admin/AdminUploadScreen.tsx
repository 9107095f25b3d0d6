import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCardList } from "@/components/admin/AdminCard";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { FileChooserCard } from "@/components/corrections/FileChooserCard";
import { UploadCard } from "@/components/corrections/UploadCard";
import { useUploadQueue } from "@/components/corrections/useUploadQueue";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { useSport } from "@/hooks/useSport";
import { formatQuantity } from "@/utils/formatQuantity";

function UploadContent() {
  const [sport, setSport] = useSport();
  const queue = useUploadQueue();

  return (
    <Screen
      title="Upload"
      width="narrow"
      footer={
        queue.pendingCount > 0 && (
          <ActionRow>
            <Button
              label={`Upload ${formatQuantity(queue.pendingCount, `${sport} file`)}`}
              isLoading={queue.isUploading}
              onPress={() => void queue.uploadPendingFiles(sport)}
            />
          </ActionRow>
        )
      }
    >
      <SportToggle value={sport} onChange={setSport} />
      <FileChooserCard
        title="Choose press-box files"
        hint="XML from the scoring program, one game a file. A file doesn’t name its sport, so check the sport above."
        onPress={() => void queue.chooseFiles()}
      />
      {queue.errorMessage !== null && <Notice tone="error" message={queue.errorMessage} />}
      <AdminCardList>
        {queue.uploads.map((upload) => (
          <UploadCard
            key={upload.uri}
            upload={upload}
            isUploading={queue.isUploading}
            onRemove={() => queue.removeUpload(upload.uri)}
          />
        ))}
      </AdminCardList>
      <DiscardGuard hasChanges={queue.pendingCount > 0} />
    </Screen>
  );
}

export const AdminUploadScreen = withAdminGate(UploadContent);
