import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { QueryContent } from "@/components/ui/QueryContent";
import { VirtualList } from "@/components/ui/VirtualList";
import { SPACING } from "@/constants/layout";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { QueryState } from "@/slices/api";

interface FilteredListProps<Item> {
  query: QueryState;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** The filters, which stay above the list. */
  children: ReactNode;
}

/** A virtualized list of cards under its filters, for a screen that does not scroll itself. */
export function FilteredList<Item extends { id: string | number }>({
  query,
  items,
  renderItem,
  emptyState,
  children,
}: FilteredListProps<Item>) {
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <>
      <View style={styles.filters}>{children}</View>
      <VirtualList
        {...refreshProps}
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { padding: SPACING.gutter, paddingBottom: SPACING.gap, gap: SPACING.gap },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  item: { paddingBottom: SPACING.gap },
});
