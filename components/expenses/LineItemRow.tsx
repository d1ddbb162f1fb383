import { Text } from "@/components/base/Text";
import { ListRow } from "@/components/list/ListRow";
import type { LineItemFields } from "@/src/domain/forms/lineItemForm";
import { useText } from "@/src/hooks/useText";

interface LineItemRowProps {
  item: LineItemFields;
  currency: string;
  onPress?: () => void;
}

export function LineItemRow({ item, currency, onPress }: LineItemRowProps) {
  const { t, formatDecimalText, formatMoney, formatUnitPrice } = useText();
  return (
    <ListRow
      isMultiline
      title={item.description || t("common.lineItem.unnamed")}
      subtitle={`${formatDecimalText(item.quantity)} × ${formatUnitPrice(item, currency)}`}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatMoney(item.amount, currency)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
