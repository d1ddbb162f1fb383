import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_INTERVAL_MS = 350;
/** How far from the first tap the second can land. */
const DOUBLE_TAP_SLOP = 32;

interface Point {
  x: number;
  y: number;
}

const useTouchPoints = create<{ lastPoint?: Point; blockedPoint?: Point }>(() => ({}));

/** Returns false, so that the touch still goes to its target. */
function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
  useTouchPoints.setState({ lastPoint: { x: nativeEvent.pageX, y: nativeEvent.pageY } });
  return false;
}

function blockLastPoint(): void {
  // The copy restarts the timer if this point is already blocked.
  useTouchPoints.setState(({ lastPoint }) => ({ blockedPoint: lastPoint && { ...lastPoint } }));
}

function clearBlockedPoint(): void {
  useTouchPoints.setState({ blockedPoint: undefined });
}

/** Briefly blocks the last touched point when the calling component mounts or unmounts. */
export function useDoubleTapGuard(): void {
  useLayoutEffect(() => {
    blockLastPoint();
    return blockLastPoint;
  }, []);
}

/**
 * When a tap opens or closes a screen or a sheet, the second tap of a double tap would press
 * whatever is now at that point, such as "Mark paid" after "Save". A transparent view receives it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const blockedPoint = useTouchPoints((points) => points.blockedPoint);
  useEffect(() => {
    if (!blockedPoint) return;
    const timer = setTimeout(clearBlockedPoint, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [blockedPoint]);

  return (
    <View onStartShouldSetResponderCapture={recordTouch} style={styles.root}>
      {children}
      {blockedPoint && (
        <View
          collapsable={false}
          style={[styles.blocker, { left: blockedPoint.x, top: blockedPoint.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  blocker: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
