import { View } from "react-native";

import { radius } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

export function EmptyAdSlot() {
  return <View testID="ad-slot" style={useStyles().box} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { height: 72, borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
}));
