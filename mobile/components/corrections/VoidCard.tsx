import { AdminCard } from "@/components/admin/AdminCard";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { IconTile } from "@/components/ui/IconTile";
import { useVoidGameMutation } from "@/slices/adminGames";

export function VoidCard({ gameId, summary }: { gameId: string; summary: string }) {
  const [voidGame, mutation] = useVoidGameMutation();
  return (
    <AdminCard
      title="False or duplicate?"
      subtitle="Void a game that was never played, or that is listed twice."
      leading={<IconTile icon="ban" accent="red" />}
    >
      <ConfirmedAction
        label="Void game"
        variant="danger"
        title="Void this game?"
        message={`${summary}. It will show and count nowhere, and no feed will bring it back. You can restore it later.`}
        confirmLabel="Void"
        mutation={mutation}
        onConfirm={() => void voidGame(gameId)}
      />
    </AdminCard>
  );
}
