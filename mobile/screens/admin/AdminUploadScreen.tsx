import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCardList } from "@/components/admin/AdminCard";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { formatQuantity } from "@/components/corrections/labels";
import { UploadCard } from "@/components/corrections/UploadCard";
import { useUploadQueue } from "@/components/corrections/useUploadQueue";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useSport } from "@/hooks/useSport";
import { createThemedStyles } from "@/hooks/useTheme";

function UploadContent() {
  const styles = useStyles();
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
      <Card onPress={() => void queue.chooseFiles()} style={styles.chooser}>
        <IconTile icon="cloud-upload" size={56} />
        <Text variant="cardTitle" color="primary" style={styles.centered}>
          Choose press-box files
        </Text>
        <Text variant="small" color="secondary" style={styles.centered}>
          XML from the scoring program, one game a file. A file doesn’t name its sport, so check the
          sport above.
        </Text>
      </Card>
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

const useStyles = createThemedStyles(({ colors }) => ({
  chooser: {
    alignItems: "center",
    padding: SPACING.section,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  centered: { textAlign: "center" },
}));
