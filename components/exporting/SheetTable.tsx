import { FlashList } from "@shopify/flash-list";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/base/Text";
import {
  type Cell,
  type Column,
  countFractionDigits,
  type Sheet,
} from "@/src/domain/exporting/sheet";
import { useText } from "@/src/hooks/useText";
import type { Localizer } from "@/src/i18n/localizer";
import { MIN_TOUCH_TARGET, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

// Mean widths of a character in the small text size. A number's include its group separators.
const TEXT_CHARACTER_WIDTH = 7.5;
const NUMBER_CHARACTER_WIDTH = 9.5;
const MAX_TEXT_WIDTH = 150;

/** Shows a sheet under a pinned header, and scrolls both ways. */
export function SheetTable({ sheet }: { sheet: Sheet }) {
  const styles = useStyles();
  const localizer = useText();
  const { fontScale } = useWindowDimensions();
  const { name, columns, rows } = sheet;
  const widths = columns.map(
    (column, index) => measureColumn(column, index === columns.length - 1) * fontScale + spacing.lg,
  );
  const tableWidth = widths.reduce((sum, width) => sum + width, 2 * spacing.xs);

  return (
    <View style={styles.card}>
      <ScrollView horizontal bounces={false} tabIndex={0} contentContainerStyle={styles.content}>
        <View role="group" aria-label={name} style={[styles.content, { width: tableWidth }]}>
          <TableRow
            variant="header"
            texts={columns.map(({ title }) => title)}
            columns={columns}
            widths={widths}
          />
          <FlashList
            data={rows}
            tabIndex={0}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <TableRow
                variant={item.startsGroup ? "groupStart" : "body"}
                texts={item.cells.map((cell) => formatCell(cell, localizer))}
                columns={columns}
                widths={widths}
              />
            )}
          />
        </View>
      </ScrollView>
    </View>
  );
}

interface TableRowProps {
  variant: "header" | "groupStart" | "body";
  texts: string[];
  columns: Column[];
  widths: number[];
}

function TableRow({ variant, texts, columns, widths }: TableRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, styles[variant]]}>
      {columns.map(({ title, isNumeric }, index) => (
        <Text
          key={title}
          variant={variant === "header" ? "smallStrong" : "small"}
          align={isNumeric ? "right" : undefined}
          isTabular={isNumeric}
          numberOfLines={2}
          style={[styles.cell, { width: widths[index] }]}
        >
          {texts[index]}
        </Text>
      ))}
    </View>
  );
}

/** Long text wraps early, unless it is in the last column, where it displaces nothing. */
function measureColumn({ isNumeric, characterCount }: Column, isLast: boolean): number {
  if (isNumeric) return characterCount * NUMBER_CHARACTER_WIDTH;
  return Math.min(characterCount * TEXT_CHARACTER_WIDTH, isLast ? Infinity : MAX_TEXT_WIDTH);
}

function formatCell(cell: Cell | null, { formatDay, formatNumber }: Localizer): string {
  if (cell?.type === "date") return formatDay(cell.value, "numericDay");
  if (cell?.type !== "number") return cell?.value ?? "";
  const digits = countFractionDigits(cell.value);
  return formatNumber(Number(cell.value), {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  content: { flexGrow: 1 },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  header: { backgroundColor: colors.surfaceMuted },
  groupStart: { borderTopWidth: 1, borderColor: colors.border },
  body: { borderTopWidth: 1, borderColor: colors.divider },
  cell: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
