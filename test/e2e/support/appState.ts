/** React Native for Web derives `AppState` from the document's visibility. */
export function setAppState(page, appState: "active" | "background") {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    appState === "active" ? "visible" : "hidden",
  );
}

export async function suspendAppUntil(page, returnTime: Date | number) {
  await setAppState(page, "background");
  await page.clock.setSystemTime(returnTime);
  await setAppState(page, "active");
}
