import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

type SheetSearchHeaderProps = ComponentProps<typeof SearchField> & { note?: string };

/** The search field of a sheet, above a `note` about its results. */
export function SheetSearchHeader({ note, ...fieldProps }: SheetSearchHeaderProps) {
  return (
    <View style={styles.header}>
      <SearchField {...fieldProps} />
      {note !== undefined && (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap } });
