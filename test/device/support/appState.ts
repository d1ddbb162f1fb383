import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Notifies every listener that was added since the mocks were last cleared. */
export function emitAppState(appState) {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });
}
