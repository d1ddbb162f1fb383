import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

import { Footer } from "./Footer";
import { Screen } from "./Screen";
import { useBottomPadding } from "./useBottomPadding";

/** Keeps a focused field's message visible above the footer. */
const FIELD_CLEARANCE = 2 * spacing.xxl;

interface ScrollScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Forms space their fields further apart than pages space their cards. */
  isForm?: boolean;
}

export function ScrollScreen({ header, children, footer, isForm }: ScrollScreenProps) {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // The number pad on iOS has no key that closes it.
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          isForm && styles.form,
          { paddingBottom: footer ? spacing.xl : bottomPadding },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <Footer onHeightChange={setFooterHeight}>{footer}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: PAGE_GUTTER },
  form: { gap: spacing.md },
});
