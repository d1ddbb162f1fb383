import { View } from "react-native";

import { iconSize, radius } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { Icon } from "./Icon";

/** Decorative: the control around it carries the role and the state. */
export function SelectionCheck({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size="field" color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: iconSize.action,
    height: iconSize.action,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
