import type { Services } from "@/src/services/interfaces/services";
import type { Store } from "@/src/store/store";

/** The first parameter of every action. */
export interface ActionContext {
  store: Store;
  services: Services;
}
