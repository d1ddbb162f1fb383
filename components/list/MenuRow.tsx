import { Icon, type IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/base/IconTile";
import { Spinner } from "@/components/base/Spinner";

import { ListRow, type ListRowProps } from "./ListRow";

interface MenuRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "titleColor" | "isDisabled"
> {
  icon: IconName;
  onPress: () => void;
  isBusy?: boolean;
}

/** A row that leads somewhere, with its current value or an explanation as the subtitle. */
export function MenuRow({ icon, isBusy, ...rowProps }: MenuRowProps) {
  return (
    <ListRow
      {...rowProps}
      isMultiline
      leading={<IconTile icon={icon} shape="circle" />}
      trailing={
        isBusy ? <Spinner /> : <Icon name="chevron-forward" size="field" color="textMuted" />
      }
    />
  );
}
