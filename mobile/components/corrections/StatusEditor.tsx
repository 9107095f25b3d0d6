import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import { type GameStatus, gameStatusSchema } from "@chalkline/core/schemas/games";
import { useFormState, useWatch } from "react-hook-form";

import { StatusField } from "@/components/corrections/StatusField";
import { Notice } from "@/components/ui/Notice";

/** What saving each status means for the feeds. */
const NOTICES = {
  scheduled: { message: "Feeds take over again when the game begins." },
  live: { tone: "warning", message: "This stops live scoring for the game until you release it." },
  postponed: {
    message: "Feeds take over again when they report the make-up game, or that play has resumed.",
  },
  cancelled: { tone: "warning", message: "No feed can reinstate this game until you release it." },
} as const;

/** The statuses that a stored game can take, and what the chosen one means. */
export function StatusEditor({ storedStatus }: { storedStatus: GameStatus }) {
  const status = useWatch<GameFormValues, "status">({ name: "status" });
  const { dirtyFields } = useFormState<GameFormValues>();
  if (storedStatus === "final") {
    return <Notice message="A final stays final. Its score and details can still be corrected." />;
  }
  const statuses = gameStatusSchema.options.filter(
    (option) => !(storedStatus === "live" && option === "scheduled"),
  );
  const isLiveScoreEdited = status === "live" && (dirtyFields.homeRuns || dirtyFields.awayRuns);
  return (
    <>
      <StatusField statuses={statuses} />
      {status !== "final" && (dirtyFields.status || isLiveScoreEdited) && (
        <Notice {...NOTICES[status]} />
      )}
    </>
  );
}
