import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/base/ProgressBar";
import { Spinner } from "@/components/base/Spinner";
import { Text } from "@/components/base/Text";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { spacing } from "@/src/theme/metrics";

interface ScanProgressProps {
  title: string;
  message?: string;
  fraction?: number;
}

export function ScanProgress({ title, message, fraction }: ScanProgressProps) {
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.container}>
      <Spinner />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {fraction !== undefined && <ProgressBar fraction={fraction} label={title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
});
