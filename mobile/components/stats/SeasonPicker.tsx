import { useState } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { OptionSheet } from "@/components/ui/OptionSheet";

interface SeasonPickerProps {
  seasons: number[];
  value: number;
  onSelect: (season: number) => void;
}

/** A chip that names the season and opens a sheet of the others. */
export function SeasonPicker({ seasons, value, onSelect }: SeasonPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const options = [...new Set([value, ...seasons])]
    .sort((first, second) => second - first)
    .map((season) => ({ value: season, label: String(season) }));
  return (
    <View>
      <Chip
        label={String(value)}
        aria-label={`Season ${value}`}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Season"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </View>
  );
}
