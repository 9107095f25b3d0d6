import { describeGame } from "@chalkline/core/games/gameStatus";
import { StyleSheet } from "react-native";

import { buildLink } from "@/app/screenLink";
import { AdminCard } from "@/components/admin/AdminCard";
import { StatusPill } from "@/components/admin/StatusPill";
import type { Upload } from "@/components/corrections/useUploadQueue";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { RADII } from "@/constants/layout";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useGetGameQuery } from "@/slices/games";

interface UploadCardProps {
  upload: Upload;
  isUploading: boolean;
  onRemove: () => void;
}

function LoadedFileCard({ name, gameId }: { name: string; gameId: string }) {
  const [sport] = useSport();
  const game = useGetGameQuery(gameId).currentData?.game;
  const { getTeam } = useTeams(game?.sport ?? sport, game?.season);
  return (
    <AdminCard
      title={name}
      subtitle={game && describeGame(game, getTeam(game.awayId).short, getTeam(game.homeId).short)}
      leading={<IconTile icon="document-text" accent="green" />}
      status={<StatusPill tone="success" label="Loaded" />}
      link={buildLink("Game", { gameId })}
    />
  );
}

export function UploadCard({ upload: { name, result }, isUploading, onRemove }: UploadCardProps) {
  if (!result) {
    return (
      <Card isFlush style={styles.pending}>
        <SettingsRow
          icon="document-text"
          accent="slate"
          label={name}
          hint={isUploading ? "Uploading…" : "Ready to upload"}
          control={
            <IconButton
              icon="close"
              label={`Remove ${name}`}
              color="secondary"
              disabled={isUploading}
              onPress={onRemove}
            />
          }
        />
      </Card>
    );
  }
  if (result.outcome === "applied" && result.gameId) {
    return <LoadedFileCard name={name} gameId={result.gameId} />;
  }
  return (
    <AdminCard
      title={name}
      leading={<IconTile icon="document-text" accent="red" />}
      status={<StatusPill tone="failure" label="Refused" />}
    >
      {result.reason !== null && <Notice tone="error" message={result.reason} />}
    </AdminCard>
  );
}

const styles = StyleSheet.create({ pending: { borderRadius: RADII.control } });
