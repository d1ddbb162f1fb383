// The workbench and the app's frame share session storage, as they have the same origin.
const CLOCK_OFFSET_KEY = "plumslip-dev-clock-offset";

function readClockOffsetMs(): number {
  return Number(sessionStorage.getItem(CLOCK_OFFSET_KEY));
}

/** The app's clock in a browser: real time plus all simulated time in the background. */
export function getSimulatedNow(): Date {
  return new Date(Date.now() + readClockOffsetMs());
}

// `AppState` in react-native-web follows the document's visibility.
function setVisibility(appDocument: Document, value: DocumentVisibilityState): void {
  Object.defineProperty(appDocument, "visibilityState", { value, configurable: true });
  appDocument.dispatchEvent(new Event("visibilitychange"));
  Reflect.deleteProperty(appDocument, "visibilityState");
}

/** Sends the app to the background, advances its clock by `durationMs` and brings it back. */
export function simulateBackground(appDocument: Document, durationMs: number): void {
  setVisibility(appDocument, "hidden");
  sessionStorage.setItem(CLOCK_OFFSET_KEY, String(readClockOffsetMs() + durationMs));
  setVisibility(appDocument, "visible");
}
