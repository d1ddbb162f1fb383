import { PortalProvider } from "@gorhom/portal";
import { useNavigation } from "@react-navigation/native";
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
  const hasOpenSheet = openSheetCount > 0;

  // iOS's back swipe would close the screen under the sheet, with the sheet's text or running task.
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasOpenSheet });
  }, [hasOpenSheet, navigation]);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.screen}>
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
