import { View } from "react-native";

import type { IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/base/IconTile";
import { radius } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "isDisabled"> {
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a large target and one accessibility element. */
export function SwitchRow({ icon, value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      isMultiline
      onPress={() => onChange(!value)}
      leading={icon && <IconTile icon={icon} shape="circle" />}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            rowProps.isDisabled && styles.trackDisabled,
          ]}
        >
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: colors.border },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.link },
  trackDisabled: { backgroundColor: colors.divider },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.surface },
}));
