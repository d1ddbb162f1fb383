import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/base/Chip";
import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { NumberField } from "@/components/form/NumberField";
import { TextField } from "@/components/form/TextField";
import { Card } from "@/components/list/Card";
import { MAX_DESCRIPTION_LENGTH } from "@/src/domain/fieldSchemas";
import { getUnitPricePrecision, QUANTITY_PRECISION } from "@/src/domain/forms/amountInput";
import { parseLineItem } from "@/src/domain/forms/lineItemForm";
import type { InvoiceControl } from "@/src/hooks/invoices/useInvoiceForm";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

const MAX_SINGLE_LINE_LENGTH = 36;

interface LineItemBinding {
  control: InvoiceControl;
  index: number;
  currency: string;
}

interface LineItemCardProps extends LineItemBinding {
  initialDescription: string;
  /** Absent for an invoice's only line. */
  onRemove?: (index: number) => void;
}

export function LineItemCard({
  control,
  index,
  currency,
  initialDescription,
  onRemove,
}: LineItemCardProps) {
  const { t } = useText();
  return (
    <View role="group" aria-label={t("invoices.editor.item", { position: index + 1 })}>
      <Card>
        <TextField
          control={control}
          name={`lineItems.${index}.description`}
          label={t("common.fields.description")}
          maxLength={MAX_DESCRIPTION_LENGTH}
          // Switching while the user types would drop the focus.
          multiline={initialDescription.length > MAX_SINGLE_LINE_LENGTH}
        />
        <View style={styles.numbers}>
          <View style={styles.quantity}>
            <NumberField
              control={control}
              name={`lineItems.${index}.quantity`}
              label={t("common.fields.quantity")}
              precision={QUANTITY_PRECISION}
            />
          </View>
          <View style={styles.unitPrice}>
            <NumberField
              control={control}
              name={`lineItems.${index}.unitPrice`}
              label={t("common.fields.unitPrice")}
              precision={getUnitPricePrecision(currency)}
            />
          </View>
        </View>
        <View style={styles.summary}>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              label={t("common.lineItem.remove")}
              onPress={() => onRemove(index)}
            />
          )}
          <DiscountChip control={control} index={index} />
          <LineAmount control={control} index={index} currency={currency} />
        </View>
      </Card>
    </View>
  );
}

function DiscountChip({ control, index }: Omit<LineItemBinding, "currency">) {
  const { t } = useText();
  const { value, onChange } = useController({
    control,
    name: `lineItems.${index}.isDiscount`,
  }).field;
  return (
    <Chip
      role="checkbox"
      label={t("common.lineItem.discount")}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}

function LineAmount({ control, index, currency }: LineItemBinding) {
  const { formatMoney, regionalFormat } = useText();
  const values = useWatch({ control, name: `lineItems.${index}` });
  const item = parseLineItem(values, {
    currency,
    decimalSeparator: regionalFormat.decimalSeparator,
  });
  return (
    <Text
      variant="heading"
      color={item.ok ? "text" : "textMuted"}
      align="right"
      isTabular
      style={styles.amount}
    >
      {formatMoney(item.ok ? item.value.amount : 0, currency)}
    </Text>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: "row", gap: spacing.sm },
  quantity: { flex: 2 },
  unitPrice: { flex: 3 },
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  amount: { flexGrow: 1 },
});
