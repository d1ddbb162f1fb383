import type { Services } from "@/src/services/interfaces/services";
import { View } from "react-native";

const MIN_WORKBENCH_WIDTH = 760;

/** The app itself runs in the workbench's frame, or alone in a narrow window. */
export function shouldShowWorkbench(): boolean {
  return window.self === window.top && window.innerWidth >= MIN_WORKBENCH_WIDTH;
}

export function DevWorkbench(_props: { services: Services }) {
  return (
    <View>
      <iframe title="Plumslip" src={location.href} allow="camera" width={390} height={844} />
    </View>
  );
}
