import { updateSettings } from "@/src/actions/updateSettings";

import { useActions } from "./useActions";

const ACTIONS = { updateSettings };

export function useUpdateSettings() {
  return useActions(ACTIONS).updateSettings;
}
