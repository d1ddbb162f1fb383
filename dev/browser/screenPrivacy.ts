const HIDE_LOCKED_CONTENT =
  '[data-testid="lockable-content"][aria-hidden="true"] { visibility: hidden }';

/** A browser has no app switcher, but its Tab key and text search reach transparent content. */
export async function setBrowserScreenPrivacy(isEnabled: boolean): Promise<void> {
  const styleSheet = new CSSStyleSheet();
  await styleSheet.replace(HIDE_LOCKED_CONTENT);
  document.adoptedStyleSheets = isEnabled ? [styleSheet] : [];
}
