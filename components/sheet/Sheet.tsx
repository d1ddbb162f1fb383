import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { useDoubleTapGuard } from "@/components/layout/DoubleTapGuard";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useText } from "@/src/hooks/useText";
import { durationMs, MAX_CONTENT_WIDTH, PAGE_GUTTER, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

import { SheetBody } from "./SheetBody";
import { useSheetRegistration } from "./SheetHost";

interface SheetProps {
  title: string;
  onClose: () => void;
  /**
   * Rendered through a portal, one render after the parent. A text field must therefore keep its
   * state inside `children`, as the form fields do.
   */
  children: ReactNode;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to a virtualised list in `children`. */
  hasOwnScrolling?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  useSheetRegistration();
  useDoubleTapGuard();
  useAnnouncement(props.title);
  useHardwareBack(props.onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({ title, onClose, children, footer, hasOwnScrolling }: SheetProps) {
  const styles = useStyles();
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs.sheet, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.overlay}
    >
      <Animated.View style={[styles.scrim, fadeStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          hasOwnScrolling && styles.fill,
          { paddingBottom: bottom + spacing.sm },
          slideStyle,
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" aria-live="polite" variant="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton variant="plain" icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        {hasOwnScrolling ? children : <SheetBody>{children}</SheetBody>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "88%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: PAGE_GUTTER,
    paddingRight: spacing.xs,
  },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: PAGE_GUTTER },
}));
