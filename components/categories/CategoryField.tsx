import { Chip } from "@/components/base/Chip";
import { ChipField } from "@/components/form/ChipField";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

interface CategoryFieldProps {
  value: string;
  suggestedId: string | null;
  onChange: (categoryId: string) => void;
}

export function CategoryField({ value, suggestedId, onChange }: CategoryFieldProps) {
  const { t, getCategoryName } = useText();
  const categories = useStore((state) => state.categories);
  return (
    <ChipField label={t("common.fields.category")}>
      {categories.map((category) => {
        const name = getCategoryName(category);
        const isSuggested = category.id === suggestedId;
        return (
          <Chip
            key={category.id}
            label={name}
            accessibilityLabel={isSuggested ? t("scan.review.suggested", { name }) : undefined}
            trailingIcon={isSuggested ? "sparkles-outline" : undefined}
            isSelected={category.id === value}
            onPress={() => onChange(category.id)}
          />
        );
      })}
    </ChipField>
  );
}
