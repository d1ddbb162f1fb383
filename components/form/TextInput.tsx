import type { Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { MAX_FONT_SCALE } from "@/components/base/Text";
import { MIN_TOUCH_TARGET } from "@/src/theme/metrics";
import { createThemedStyles, useTheme } from "@/src/theme/theme";
import { TEXT_STYLES } from "@/src/theme/typography";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a box. Its parent draws the border and the focus state. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No line height is set, because iOS then misplaces the text of a single-line input.
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
