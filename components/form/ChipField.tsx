import type { ComponentProps } from "react";

import { ChipGroup } from "@/components/base/ChipGroup";

import { FieldFrame } from "./FieldFrame";

/** A `ChipGroup` whose label is visible. */
export function ChipField(props: ComponentProps<typeof ChipGroup>) {
  return (
    <FieldFrame label={props.label}>
      <ChipGroup {...props} />
    </FieldFrame>
  );
}
