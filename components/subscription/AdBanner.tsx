import { useNavigation } from "@react-navigation/native";

import { useIsPro } from "@/src/hooks/subscription/useIsPro";
import { useServices } from "@/src/hooks/useSession";

/** Shows nothing for Pro. Place it in the content's flow, so that it covers nothing. */
export function AdBanner() {
  const navigation = useNavigation();
  const { AdSlot } = useServices();
  const isPro = useIsPro();
  return isPro ? null : <AdSlot onUpgrade={() => navigation.navigate("Paywall")} />;
}
