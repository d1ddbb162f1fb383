import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Spinner } from "@/components/base/Spinner";
import { Text } from "@/components/base/Text";
import { TextButton } from "@/components/base/TextButton";
import type { Plan } from "@/contract/subscription";
import { useSubscriptionTasks } from "@/src/hooks/subscription/useSubscriptionTasks";
import { useText } from "@/src/hooks/useText";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";

interface PurchaseControlsProps {
  plan: Plan;
  /** Subscribe is disabled until the store has given a price. */
  displayPrice?: string;
}

export function PurchaseControls({ plan, displayPrice }: PurchaseControlsProps) {
  const { t } = useText();
  const { purchaseTask, restoreTask } = useSubscriptionTasks();
  return (
    <>
      <Button
        label={t("paywall.subscribe")}
        isBusy={purchaseTask.isRunning}
        isDisabled={displayPrice === undefined || restoreTask.isRunning}
        onPress={() => purchaseTask.run(plan)}
      />
      {displayPrice !== undefined && (
        <Text variant="small" color="textMuted" align="center">
          {t(`paywall.${plan}.terms`, { price: displayPrice })}
        </Text>
      )}
      <View style={styles.restore}>
        {restoreTask.isRunning ? (
          <Spinner />
        ) : (
          <TextButton label={t("paywall.restore")} onPress={restoreTask.run} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  restore: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center", marginVertical: -spacing.xs },
});
