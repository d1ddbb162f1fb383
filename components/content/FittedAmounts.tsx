import { useWindowDimensions } from "react-native";

import { Text, type TextProps } from "@/components/base/Text";
import { useContentWidth } from "@/components/layout/useContentWidth";
import { TEXT_STYLES } from "@/src/theme/typography";

const VARIANTS_BY_SIZE = ["display", "figure", "title", "heading"] as const;
type AmountVariant = (typeof VARIANTS_BY_SIZE)[number];

/** The mean width of a character in a formatted amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

interface FittedAmountsProps extends Pick<TextProps, "color" | "align"> {
  /** Formatted amounts, one per line. They share one size. */
  amounts: string[];
  largestVariant: AmountVariant;
  /** The part of the content width that is taken by padding. */
  horizontalInset?: number;
}

/** Shows amounts in the largest text size at which none of them wraps. */
export function FittedAmounts({
  amounts,
  largestVariant,
  horizontalInset = 0,
  ...textProps
}: FittedAmountsProps) {
  const { fontScale } = useWindowDimensions();
  const width = useContentWidth() - horizontalInset;
  const characterCount = Math.max(...amounts.map((amount) => amount.length));
  const maxFontSize = Math.min(
    TEXT_STYLES[largestVariant].fontSize,
    width / (characterCount * CHARACTER_WIDTH_RATIO * fontScale),
  );
  const variant =
    VARIANTS_BY_SIZE.find((name) => TEXT_STYLES[name].fontSize <= maxFontSize) ?? "heading";

  return amounts.map((amount) => (
    <Text
      key={amount}
      variant={variant}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {amount}
    </Text>
  ));
}
