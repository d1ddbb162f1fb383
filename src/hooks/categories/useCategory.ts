import { type Category, getCategory } from "@/src/domain/category";
import { useStore } from "@/src/hooks/useStore";

export function useCategory(categoryId: string): Category {
  return useStore((state) => getCategory(state.categories, categoryId));
}
