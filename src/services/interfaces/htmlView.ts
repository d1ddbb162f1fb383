import type { ComponentType } from "react";

export interface HtmlViewProps {
  html: string;
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
}

/** Fills its parent with a self-contained page that cannot navigate. */
export type HtmlView = ComponentType<HtmlViewProps>;
