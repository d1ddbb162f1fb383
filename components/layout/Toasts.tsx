import { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { radius } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";
import { TEXT_STYLES } from "@/src/theme/typography";

/** Keeps a toast off the header's buttons. */
const HEADER_CLEARANCE = 56;
const ANIMATION = { enter: FadeInUp, exit: FadeOutUp };

/** Shows `toast` messages inside the view tree, where the lock screen covers them. */
export function Toasts() {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      theme={scheme}
      fullWindowOverlay={false}
      visibleToasts={1}
      offset={top + HEADER_CLEARANCE}
      animation={ANIMATION}
      toastOptions={{ style: styles.toast, titleStyle: styles.title }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  title: { ...TEXT_STYLES.bodyStrong, fontWeight: "normal", color: colors.text },
}));
