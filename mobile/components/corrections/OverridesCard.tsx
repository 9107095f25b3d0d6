import type { GameCorrection } from "@chalkline/core/schemas/feed";
import { StyleSheet, View } from "react-native";

import { AdminCard } from "@/components/admin/AdminCard";
import { describeCorrection } from "@/components/corrections/labels";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { useToast } from "@/components/ui/Toast";
import { useReleaseCorrectionMutation } from "@/slices/adminGames";

export function OverridesCard({
  gameId,
  overrides,
}: {
  gameId: string;
  overrides: GameCorrection;
}) {
  const showToast = useToast();
  const [releaseCorrection, { isLoading, error }] = useReleaseCorrectionMutation();

  async function releaseOverrides() {
    const result = await releaseCorrection(gameId);
    if (!result.error) showToast({ message: "Released. Feeds can update this game again." });
  }

  return (
    <AdminCard
      title="Held against the feeds"
      subtitle="No feed can change these until you release them."
      leading={<IconTile icon="lock-closed" accent="violet" />}
    >
      <View style={styles.pills}>
        {describeCorrection(overrides).map((phrase) => (
          <Pill key={phrase} label={phrase} accent="violet" />
        ))}
      </View>
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon="lock-open-outline"
        label="Release to feeds"
        isLoading={isLoading}
        onPress={() => void releaseOverrides()}
      />
    </AdminCard>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
