import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { BackupRow } from "@/components/backup/BackupRow";
import { ResetDataRow } from "@/components/backup/ResetDataRow";
import { Text } from "@/components/base/Text";
import { SectionHeader } from "@/components/content/SectionHeader";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { ListCard } from "@/components/list/ListCard";
import { MenuRow } from "@/components/list/MenuRow";
import { BusinessRows } from "@/components/settings/BusinessRows";
import { DefaultCurrencyRow } from "@/components/settings/DefaultCurrencyRow";
import { LanguageRow } from "@/components/settings/LanguageRow";
import { LockRow } from "@/components/settings/LockRow";
import { CurrentPlanCard } from "@/components/subscription/CurrentPlanCard";
import { SubscriptionRows } from "@/components/subscription/SubscriptionRows";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

export function SettingsScreen() {
  const { t } = useText();
  const navigation = useNavigation();

  return (
    <ScrollScreen header={<ScreenHeader title={t("settings.title")} />}>
      <CurrentPlanCard />
      <SubscriptionRows />

      <SectionHeader title={t("settings.general")} />
      <ListCard hasTiles>
        <LockRow />
        <LanguageRow />
        <DefaultCurrencyRow />
      </ListCard>

      <SectionHeader title={t("settings.business")} />
      <BusinessRows />

      <SectionHeader title={t("settings.data")} />
      <ListCard hasTiles>
        <BackupRow />
        <MenuRow
          icon="shield-checkmark-outline"
          title={t("legal.title")}
          onPress={() => navigation.navigate("Legal")}
        />
      </ListCard>
      <ListCard>
        <ResetDataRow />
      </ListCard>
      <Text variant="small" color="textMuted" align="center" style={styles.privacyNote}>
        {t("settings.privacyNote")}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { padding: spacing.xs },
});
