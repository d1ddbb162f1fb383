import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/list/ListCard";
import { MenuRow } from "@/components/list/MenuRow";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function BusinessRows() {
  const { t } = useText();
  const navigation = useNavigation();
  const businessName = useStore((state) => state.profile.name);
  const clientCount = useStore((state) => state.clients.size);
  const categoryCount = useStore((state) => state.categories.length);

  return (
    <ListCard hasTiles>
      <MenuRow
        icon="storefront-outline"
        title={t("invoices.profile.title")}
        subtitle={businessName || t("settings.profileHelp")}
        onPress={() => navigation.navigate("BusinessProfile")}
      />
      <MenuRow
        icon="people-outline"
        title={t("invoices.clients.title")}
        subtitle={t("settings.clientCount", { count: clientCount })}
        onPress={() => navigation.navigate("Clients")}
      />
      <MenuRow
        icon="pricetags-outline"
        title={t("settings.categories.title")}
        subtitle={t("settings.categories.count", { count: categoryCount })}
        onPress={() => navigation.navigate("Categories")}
      />
    </ListCard>
  );
}
