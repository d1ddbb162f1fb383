import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppLockContext } from "@/src/hooks/lock/useAppLock";
import { useLockGate } from "@/src/hooks/lock/useLockGate";

import { LockScreen } from "./LockScreen";

/**
 * Mounts `children` after the first unlock. A later lock hides them without unmounting, so forms,
 * scroll positions and picker results survive.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { appLock, isLocked, hasBeenUnlocked, isCovered, wasDenied, unlockApp } = useLockGate();
  return (
    <AppLockContext value={appLock}>
      <View
        testID="lockable-content"
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen isLocked={isLocked} wasDenied={wasDenied} onUnlock={unlockApp} />
        </View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
