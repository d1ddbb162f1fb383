import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws a screen's sheets above it. A native `Modal` is not used, because the lock screen could
 * not cover it.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screen}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Hides the screen from screen readers while the calling component is mounted. */
export function useSheetRegistration(): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
