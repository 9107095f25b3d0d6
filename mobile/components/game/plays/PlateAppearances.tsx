import { listPlateAppearances } from "@chalkline/core/plays/groupPlays";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { Fragment } from "react";
import { View } from "react-native";

import { formatHalfInning, formatPlayScore } from "@/components/game/plays/playLabels";
import { PlayRow } from "@/components/game/plays/PlayRow";
import { Divider } from "@/components/ui/Divider";
import { useGameTeams } from "@/hooks/useGameTeams";

interface PlateAppearancesProps {
  detail: GameDetail;
  playerId: string;
  /** "pitch" lists the batters whom the player faced. */
  lineType?: "bat" | "pitch";
}

/** One player's plate appearances in playing order, without a frame. Null if there are none. */
export function PlateAppearances({ detail, playerId, lineType = "bat" }: PlateAppearancesProps) {
  const teams = useGameTeams(detail.game);
  const plays = listPlateAppearances(detail.plays, playerId, lineType);
  if (plays.length === 0) return null;
  return (
    <View>
      {plays.map((play, index) => (
        <Fragment key={play.id}>
          {index > 0 && <Divider />}
          <PlayRow
            play={play}
            caption={formatHalfInning(play)}
            scoreLabel={formatPlayScore(play, teams)}
          />
        </Fragment>
      ))}
    </View>
  );
}
