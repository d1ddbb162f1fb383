import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/** Blocks Close, the back button and the back gesture while a form has unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () => {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Call after a successful save, before navigating away. */
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;
