import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useBottomPadding } from "@/components/layout/useBottomPadding";
import { ListCardCell } from "@/components/list/ListCard";
import type { ExpenseFilter } from "@/src/domain/expenses/expenseFilter";
import { type ExpenseListItem, isSection } from "@/src/domain/expenses/expenseSearch";
import { useStore } from "@/src/hooks/useStore";
import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

import { ExpenseCell } from "./ExpenseCell";
import { ExpenseSectionHeader } from "./ExpenseSectionHeader";

const GRID_COLUMN_COUNT = 2;
/** Half of the gap between two grid columns. */
const CELL_INSET = spacing.sm / 2;

interface ExpenseListProps {
  items: readonly ExpenseListItem[];
  /** The list scrolls to its top when this changes. */
  filter: ExpenseFilter;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ExpenseList({ items, filter, header, emptyState }: ExpenseListProps) {
  const layout = useStore((state) => state.settings.expenseLayout);
  const paddingBottom = useBottomPadding();
  const columnCount = layout === "grid" ? GRID_COLUMN_COUNT : 1;

  const listRef = useRef<FlashListRef<ExpenseListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderContent({ item, index }: ListRenderItemInfo<ExpenseListItem>) {
    if (isSection(item)) return <ExpenseSectionHeader section={item} />;
    if (layout === "grid") return <ExpenseCell expense={item} layout="grid" />;

    const isLast = isSectionBoundary(items[index + 1]);
    return (
      <View style={isLast && styles.lastRow}>
        <ListCardCell hasTiles isFirst={isSectionBoundary(items[index - 1])} isLast={isLast}>
          <ExpenseCell expense={item} layout="list" />
        </ListCardCell>
      </View>
    );
  }

  return (
    <FlashList
      key={layout}
      ref={listRef}
      data={items}
      renderItem={(info) => <View style={styles.cell}>{renderContent(info)}</View>}
      keyExtractor={(item) => (isSection(item) ? (item.monthKey ?? "drafts") : item.id)}
      getItemType={(item) => (isSection(item) ? "section" : "expense")}
      numColumns={columnCount}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isSection(item) ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      contentContainerStyle={{ paddingHorizontal: PAGE_GUTTER - CELL_INSET, paddingBottom }}
    />
  );
}

function isSectionBoundary(item: ExpenseListItem | undefined): boolean {
  return item === undefined || isSection(item);
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_INSET },
  lastRow: { paddingBottom: spacing.md },
});
