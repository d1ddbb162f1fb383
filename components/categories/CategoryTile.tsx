import type { IconName } from "@/components/base/Icon";
import { IconTile, type TileShape } from "@/components/base/IconTile";
import type { BuiltInCategory } from "@/contract/extraction";
import { type Category, getBuiltInId } from "@/src/domain/category";
import { getCategoryColors } from "@/src/theme/categoryColors";
import { useTheme } from "@/src/theme/theme";

const ICON_BY_CATEGORY: Record<BuiltInCategory, IconName> = {
  Meals: "restaurant-outline",
  Travel: "airplane-outline",
  Transport: "car-outline",
  Office: "briefcase-outline",
  Software: "code-slash-outline",
  Utilities: "flash-outline",
  Equipment: "construct-outline",
  Other: "ellipsis-horizontal",
};

export function CategoryTile({ category, shape }: { category: Category; shape?: TileShape }) {
  const theme = useTheme();
  const builtInId = getBuiltInId(category);
  const icon = builtInId ? ICON_BY_CATEGORY[builtInId] : "pricetag-outline";
  return <IconTile icon={icon} shape={shape} {...getCategoryColors(category, theme)} />;
}
