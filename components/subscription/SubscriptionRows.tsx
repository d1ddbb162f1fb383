import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/list/ListCard";
import { MenuRow } from "@/components/list/MenuRow";
import { useIsPro } from "@/src/hooks/subscription/useIsPro";
import { useSubscriptionTasks } from "@/src/hooks/subscription/useSubscriptionTasks";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function SubscriptionRows() {
  const { t } = useText();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const plan = useStore((state) => state.entitlement.plan);
  const { restoreTask, manageTask } = useSubscriptionTasks();

  return (
    <ListCard hasTiles>
      {isPro && plan ? (
        <MenuRow
          icon="card-outline"
          title={t("paywall.manage")}
          isBusy={manageTask.isRunning}
          onPress={() => manageTask.run(plan)}
        />
      ) : (
        <MenuRow
          icon="sparkles-outline"
          title={t("settings.plan.upgrade")}
          subtitle={t("settings.plan.upgradeHelp")}
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
      <MenuRow
        icon="refresh-outline"
        title={t("paywall.restore")}
        isBusy={restoreTask.isRunning}
        onPress={restoreTask.run}
      />
    </ListCard>
  );
}
