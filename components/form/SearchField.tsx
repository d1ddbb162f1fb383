import { View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { IconButton } from "@/components/base/IconButton";
import { MAX_NAME_LENGTH } from "@/src/domain/fieldSchemas";
import { useText } from "@/src/hooks/useText";
import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { TextInput } from "./TextInput";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size="field" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
