import type { Plan } from "@/contract/subscription";
import {
  purchasePlan,
  type PurchaseStatus,
  restorePurchase,
  type RestoreStatus,
} from "@/src/actions/subscription";
import { showToast } from "@/src/hooks/showToast";
import { useActions } from "@/src/hooks/useActions";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

const ACTIONS = { purchasePlan, restorePurchase };

const TOAST_TYPE_BY_STATUS = {
  purchased: "success",
  restored: "success",
  cancelled: "info",
  pending: "info",
  notFound: "info",
  failed: "error",
  unreachable: "error",
} as const;

/** Each task reports its outcome in a toast. */
export function useSubscriptionTasks() {
  const { t } = useText();
  const { billing } = useServices();
  const actions = useActions(ACTIONS);

  function showStatus(status: PurchaseStatus | RestoreStatus) {
    showToast(TOAST_TYPE_BY_STATUS[status], t(`paywall.outcome.${status}`));
  }

  const purchaseTask = useAsyncTask((plan: Plan) => actions.purchasePlan(plan).then(showStatus));
  const restoreTask = useAsyncTask(async () => {
    const status = await actions.restorePurchase();
    if (status !== "cancelled") showStatus(status);
  });
  const manageTask = useAsyncTask(
    (plan: Plan) => billing.openSubscriptionSettings(plan),
    "paywall.outcome.unreachable",
  );
  return { purchaseTask, restoreTask, manageTask };
}
