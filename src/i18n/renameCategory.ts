import { type Category, getBuiltInId } from "@/src/domain/category";

import type { Localizer } from "./localizer";

/** A built-in category that is given its translated name keeps following the language. */
export function renameCategory(category: Category, name: string, { t }: Localizer): Category {
  const builtInId = getBuiltInId(category);
  const isDefaultName = builtInId !== undefined && name === t(`common.categories.${builtInId}`);
  return { ...category, name: isDefaultName ? builtInId : name };
}
