import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { OptionRow } from "@/components/sheet/OptionRow";
import { Sheet } from "@/components/sheet/Sheet";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { searchCurrencies } from "@/src/i18n/currencySearch";
import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

import { SearchField } from "./SearchField";

interface CurrencyListProps {
  value: string;
  onChange: (currency: string) => void;
}

interface CurrencySheetProps extends CurrencyListProps {
  title: string;
  onClose: () => void;
}

export function CurrencySheet({ title, value, onChange, onClose }: CurrencySheetProps) {
  function selectCurrency(currency: string) {
    onClose();
    onChange(currency);
  }
  return (
    <Sheet title={title} onClose={onClose} hasOwnScrolling>
      <CurrencyList value={value} onChange={selectCurrency} />
    </Sheet>
  );
}

function CurrencyList({ value, onChange }: CurrencyListProps) {
  const { t, language } = useText();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  const [query, setQuery] = useState("");
  return (
    <View style={styles.body}>
      <SearchField label={t("common.searchCurrencies")} value={query} onChange={setQuery} />
      <FlashList
        data={searchCurrencies(query, language, [value, defaultCurrency])}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            label={name}
            detail={code}
            isSelected={code === value}
            onPress={() => onChange(code)}
          />
        )}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            {t("common.noCurrencyFound")}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: PAGE_GUTTER },
});
