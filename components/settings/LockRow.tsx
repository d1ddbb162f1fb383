import { SwitchRow } from "@/components/list/SwitchRow";
import { useAppLock } from "@/src/hooks/lock/useAppLock";
import { useDeviceSecurity } from "@/src/hooks/lock/useDeviceSecurity";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function LockRow() {
  const { t } = useText();
  const appLock = useAppLock();
  const security = useDeviceSecurity();
  const isEnabled = useStore((state) => state.settings.lockEnabled);
  // Only turning the lock on needs biometrics, so it can be turned off after they are removed.
  const canChange = isEnabled || security === "biometrics";

  const changeTask = useAsyncTask(async (lockEnabled: boolean) => {
    const result = await appLock.setEnabled(lockEnabled);
    if (result === "denied") showToast("info", t("settings.lock.unchanged"));
  });

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title={t("settings.lock.title")}
      subtitle={security && t(`settings.lock.${canChange ? security : "unavailable"}`)}
      value={isEnabled}
      isDisabled={!canChange}
      onChange={changeTask.run}
    />
  );
}
