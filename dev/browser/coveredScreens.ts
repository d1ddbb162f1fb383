/**
 * In a browser, the native stack hides a covered screen with `display: none`. FlashList then
 * measures its rows as 0 high and mounts all of them. A phone keeps that screen's layout, and so
 * does this style.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
