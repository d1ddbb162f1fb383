import type { ComponentProps } from "react";
import { View } from "react-native";

import { ChipGroup } from "@/components/base/ChipGroup";
import { Text } from "@/components/base/Text";

/** A labelled group of chips. */
export function PanelSection({
  hint,
  ...groupProps
}: ComponentProps<typeof ChipGroup> & { hint?: string }) {
  return (
    <View>
      <Text variant="smallStrong">
        {groupProps.label}
        {hint !== undefined && <Text variant="small" color="textMuted">{` · ${hint}`}</Text>}
      </Text>
      <ChipGroup {...groupProps} />
    </View>
  );
}
