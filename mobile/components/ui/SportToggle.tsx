import { type Sport, SPORT_LABELS, SPORTS } from "@chalkline/core/games/sports";
import type { StyleProp, ViewStyle } from "react-native";

import { Segments } from "@/components/ui/Segments";

const SPORT_OPTIONS = SPORTS.map((sport) => ({ value: sport, label: SPORT_LABELS[sport] }));

interface SportToggleProps {
  value: Sport;
  onChange: (sport: Sport) => void;
  style?: StyleProp<ViewStyle>;
}

export function SportToggle(props: SportToggleProps) {
  return <Segments label="Sport" options={SPORT_OPTIONS} {...props} />;
}
