import { z } from "zod";

import { BUILT_IN_CATEGORIES, type BuiltInCategory } from "@/contract/extraction";

import { countBy } from "./countBy";
import { nameSchema } from "./fieldSchemas";

export const categorySchema = z.object({
  /** A built-in category's id is its English name; any other id is a UUID. */
  id: nameSchema,
  name: nameSchema,
  /** The light theme's value. The theme looks up the others. */
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  builtIn: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const OTHER_CATEGORY_ID = "Other" satisfies BuiltInCategory;

export const MAX_CATEGORY_COUNT = 100;

export const COLOR_BY_CATEGORY = {
  Meals: "#89400E",
  Travel: "#34939B",
  Transport: "#174D9A",
  Office: "#9B7D0E",
  Software: "#8E64C6",
  Utilities: "#107549",
  Equipment: "#CA6172",
  Other: "#5C535D",
} as const satisfies Record<BuiltInCategory, string>;

function createBuiltInCategory(id: BuiltInCategory): Category {
  return { id, name: id, color: COLOR_BY_CATEGORY[id], builtIn: true };
}

export function createBuiltInCategories(): Category[] {
  return BUILT_IN_CATEGORIES.map(createBuiltInCategory);
}

/** Returns an unnamed category in the colour that `categories` uses least. */
export function createCustomCategory(id: string, categories: readonly Category[]): Category {
  const countUses = (color: string) => categories.filter((other) => other.color === color).length;
  const color = Object.values(COLOR_BY_CATEGORY).reduce((leastUsed, candidate) =>
    countUses(candidate) < countUses(leastUsed) ? candidate : leastUsed,
  );
  return { id, name: "", color, builtIn: false };
}

/** Replaces the entry with the same id, or inserts `category` so that Other stays last. */
export function upsertCategory(categories: readonly Category[], category: Category): Category[] {
  if (categories.some(({ id }) => id === category.id)) {
    return categories.map((existing) => (existing.id === category.id ? category : existing));
  }
  const other = getCategory(categories, OTHER_CATEGORY_ID);
  return [...categories.filter((existing) => existing !== other), category, other];
}

export function getBuiltInId({ id }: Category): BuiltInCategory | undefined {
  return BUILT_IN_CATEGORIES.find((builtInId) => builtInId === id);
}

/** Returns Other, which cannot be deleted, when `categoryId` no longer exists. */
export function getCategory(categories: readonly Category[], categoryId: string): Category {
  const category =
    categories.find(({ id }) => id === categoryId) ??
    categories.find(({ id }) => id === OTHER_CATEGORY_ID);
  if (!category) throw new Error(`categories has no entry with id "${OTHER_CATEGORY_ID}"`);
  return category;
}

export function countByCategoryId(expenses: Iterable<{ categoryId: string }>): Map<string, number> {
  return countBy(expenses, ({ categoryId }) => categoryId);
}
