import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/base/IconTile";
import { SegmentedControl } from "@/components/base/SegmentedControl";
import { Text } from "@/components/base/Text";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { Card } from "@/components/list/Card";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

const TOPICS = ["privacy", "terms"] as const;
type Topic = (typeof TOPICS)[number];

const SECTIONS_BY_TOPIC = {
  privacy: [
    { key: "records", icon: "phone-portrait-outline" },
    { key: "scans", icon: "scan-outline" },
    { key: "retention", icon: "cloud-offline-outline" },
    { key: "tracking", icon: "eye-off-outline" },
    { key: "erasing", icon: "trash-outline" },
  ],
  terms: [
    { key: "subscription", icon: "card-outline" },
    { key: "lapse", icon: "hourglass-outline" },
    { key: "accuracy", icon: "calculator-outline" },
    { key: "backups", icon: "archive-outline" },
  ],
} as const satisfies Record<Topic, { key: string; icon: IconName }[]>;

export function LegalScreen({ route }: StaticScreenProps<{ topic: Topic } | undefined>) {
  const { t } = useText();
  const [topic, setTopic] = useState<Topic>(route.params?.topic === "terms" ? "terms" : "privacy");

  return (
    <ScrollScreen header={<ScreenHeader title={t("legal.title")} />}>
      <SegmentedControl
        label={t("legal.title")}
        segments={TOPICS.map((value) => ({ value, label: t(`legal.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      {SECTIONS_BY_TOPIC[topic].map(({ key, icon }) => (
        <Card key={key}>
          <View style={styles.sectionHeader}>
            <IconTile icon={icon} />
            <Text role="heading" variant="bodyStrong" style={styles.sectionTitle}>
              {t(`legal.${key}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`legal.${key}.text`)}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  sectionTitle: { flex: 1 },
});
