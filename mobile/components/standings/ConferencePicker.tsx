import { compareText } from "@chalkline/core/format/compareText";
import type { Conference } from "@chalkline/core/schemas/teams";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/ui/Chip";
import { ConferenceSheet } from "@/components/ui/ConferenceSheet";
import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";
import { SPACING } from "@/constants/layout";

const SHORTCUT_COUNT = 5;

interface ConferencePickerProps {
  /** The first few get a chip of their own; in a wide window, all do. */
  conferences: Conference[];
  value: Conference;
  onSelect: (conferenceId: string) => void;
}

export function ConferencePicker({ conferences, value, onSelect }: ConferencePickerProps) {
  const isSplitLayout = useIsSplitLayout();
  const [isOpen, setIsOpen] = useState(false);
  const shortcuts = conferences.slice(0, SHORTCUT_COUNT);
  const chips = shortcuts.includes(value) ? shortcuts : [value, ...shortcuts];
  const conferencesByName = [...conferences].sort((first, second) =>
    compareText(first.name.toLowerCase(), second.name.toLowerCase()),
  );
  const renderChip = ({ id, name }: Conference) => (
    <Chip key={id} label={name} isSelected={id === value.id} onPress={() => onSelect(id)} />
  );

  if (isSplitLayout) return <View style={styles.chips}>{conferencesByName.map(renderChip)}</View>;
  return (
    <>
      <ChipRow>
        <Chip label="Conference" hasMenu onPress={() => setIsOpen(true)} />
        {chips.map(renderChip)}
      </ChipRow>
      <ConferenceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        conferences={conferencesByName}
        value={value.id}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.gap },
});
