import { FlashList } from "@shopify/flash-list";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/components/base/Text";
import { parseDecimal } from "@/contract/decimal";
import type { Cell, Column, Sheet } from "@/src/domain/exporting/sheet";
import { useText } from "@/src/hooks/useText";
import type { Localizer } from "@/src/i18n/localizer";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { HorizontalScrollCard } from "./HorizontalScrollCard";

// Mean widths of a character in the small text size. A number's include its group separators.
const TEXT_CHARACTER_WIDTH = 7.8;
const TITLE_CHARACTER_WIDTH = 8.6;
const NUMBER_CHARACTER_WIDTH = 9.2;
const MAX_TEXT_WIDTH = 150;
const CELL_PADDING = 6;

/** Shows a sheet under a pinned header, and scrolls both ways. */
export function SheetTable({ sheet }: { sheet: Sheet }) {
  const localizer = useText();
  const { fontScale } = useWindowDimensions();
  const { name, columns, rows } = sheet;
  const widths = columns.map(
    (column, index) =>
      measureColumn(column, index === columns.length - 1) * fontScale + 2 * CELL_PADDING,
  );
  const tableWidth = widths.reduce((sum, width) => sum + width, 2 * spacing.xs);

  return (
    <HorizontalScrollCard label={name} contentWidth={tableWidth}>
      <TableRow
        variant="header"
        texts={columns.map(({ title }) => title)}
        columns={columns}
        widths={widths}
      />
      <FlashList
        data={rows}
        role="group"
        aria-label={name}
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
    </HorizontalScrollCard>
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
function measureColumn({ title, isNumeric, characterCount }: Column, isLast: boolean): number {
  const contentWidth = isNumeric
    ? characterCount * NUMBER_CHARACTER_WIDTH
    : Math.min(characterCount * TEXT_CHARACTER_WIDTH, isLast ? Infinity : MAX_TEXT_WIDTH);
  return Math.ceil(Math.max(contentWidth, title.length * TITLE_CHARACTER_WIDTH));
}

function formatCell(cell: Cell | null, { formatDay, formatFixedPoint }: Localizer): string {
  if (cell?.type === "date") return formatDay(cell.value, "numericDay");
  if (cell?.type === "number") return formatFixedPoint(parseDecimal(cell.value));
  return cell?.value ?? "";
}

const useStyles = createThemedStyles(({ colors }) => ({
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
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
}));
