import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { radius, spacing, TILE_SIZE } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

interface ListCardProps {
  children: ReactNode;
  /** Starts the dividers after the rows' leading tiles. */
  hasTiles?: boolean;
}

/** A card with a divider between its children. */
export function ListCard({ children, hasTiles }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardCell
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          hasTiles={hasTiles}
        >
          {row}
        </ListCardCell>
      ))}
    </View>
  );
}

interface ListCardCellProps extends ListCardProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of the card. Virtualised lists render these directly. */
export function ListCardCell({ children, isFirst, isLast, hasTiles }: ListCardCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.divider, hasTiles && styles.dividerAfterTile]} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, marginLeft: spacing.md, backgroundColor: colors.divider },
  dividerAfterTile: { marginLeft: spacing.md + TILE_SIZE + spacing.sm },
}));
