import { listPlateAppearances } from "@chalkline/core/plays/groupPlays";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { PlateAppearances } from "@/components/game/plays/PlateAppearances";
import { Button } from "@/components/ui/Button";
import { formatQuantity } from "@/utils/formatQuantity";

interface BattersFacedProps {
  detail: GameDetail;
  playerId: string;
  style: StyleProp<ViewStyle>;
}

/** The plate appearances against a pitcher. A starter has dozens, so they open on a tap. */
export function BattersFaced({ detail, playerId, style }: BattersFacedProps) {
  const [isOpen, setIsOpen] = useState(false);
  const batterCount = listPlateAppearances(detail.plays, playerId, "pitch").length;
  if (batterCount === 0) return null;
  return (
    <View style={style}>
      <Button
        variant="text"
        icon={isOpen ? "chevron-up" : "chevron-down"}
        label={`${isOpen ? "Hide" : "Show"} ${formatQuantity(batterCount, "batter")} faced`}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <PlateAppearances detail={detail} playerId={playerId} lineType="pitch" />}
    </View>
  );
}
