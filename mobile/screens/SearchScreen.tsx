import { type Sport, SPORT_LABELS, SPORTS } from "@chalkline/core/games/sports";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SearchMatches } from "@/components/search/SearchMatches";
import { SearchSuggestions } from "@/components/search/SearchSuggestions";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SPACING } from "@/constants/layout";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useSport } from "@/hooks/useSport";

const MAX_QUERY_LENGTH = 100;

export function SearchScreen() {
  const [preferredSport] = useSport();
  const [sportFilter, setSportFilter] = useState<Sport>();
  const [text, setText] = useState("");
  const searchText = useDebouncedValue(text.trim());

  return (
    <Screen title="Search" isScrollable={false}>
      <View style={styles.controls}>
        <SearchField
          label="Search teams and players"
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <ChipRow>
          {[undefined, ...SPORTS].map((sport) => (
            <Chip
              key={sport ?? "all"}
              label={sport ? SPORT_LABELS[sport] : "All"}
              isSelected={sport === sportFilter}
              onPress={() => setSportFilter(sport)}
            />
          ))}
        </ChipRow>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        {searchText === "" ? (
          <SearchSuggestions sport={sportFilter ?? preferredSport} />
        ) : (
          <SearchMatches q={searchText} sport={sportFilter} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.tight, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium },
  results: { gap: SPACING.gutter, padding: SPACING.gutter, paddingTop: 0 },
});
