import { Pressable, useWindowDimensions } from "react-native";

import { ChipGroup } from "@/components/base/ChipGroup";
import { Text } from "@/components/base/Text";
import { ClientAvatar } from "@/components/clients/ClientAvatar";
import type { Client } from "@/src/domain/invoices/client";
import { useText } from "@/src/hooks/useText";
import { pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

const CARD_WIDTH = 96;

interface RecentClientsProps {
  clients: readonly Client[];
  selectedId: string | undefined;
  onSelect: (client: Client) => void;
}

export function RecentClients({ clients, selectedId, onSelect }: RecentClientsProps) {
  const styles = useStyles();
  const { t } = useText();
  const width = CARD_WIDTH * useWindowDimensions().fontScale;
  return (
    <ChipGroup isScrolling label={t("invoices.editor.recentClients")}>
      {clients.map((client) => {
        const isSelected = client.id === selectedId;
        return (
          <Pressable
            key={client.id}
            role="radio"
            aria-label={client.name}
            aria-checked={isSelected}
            onPress={() => onSelect(client)}
            style={({ pressed }) => [
              styles.card,
              { width },
              isSelected && styles.selected,
              pressed && pressedStyle,
            ]}
          >
            <ClientAvatar name={client.name} isSelected={isSelected} />
            <Text
              variant="caption"
              color={isSelected ? "accent" : "textSecondary"}
              align="center"
              numberOfLines={2}
            >
              {client.name}
            </Text>
          </Pressable>
        );
      })}
    </ChipGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.surfaceAccent, borderColor: colors.accent },
}));
