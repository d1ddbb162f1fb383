import { useStore as useZustandStore } from "zustand";

import type { StoreState } from "@/src/store/state";

import { useSession } from "./useSession";

/** `selector` must return a primitive or an existing object; derive new objects outside of it. */
export function useStore<Selection>(selector: (state: StoreState) => Selection): Selection {
  return useZustandStore(useSession().store, selector);
}
