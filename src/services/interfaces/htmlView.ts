import type { FunctionComponent, Ref } from "react";

export interface HtmlViewHandle {
  /** Dispatches a "message" event with `message` as its data in the page. */
  postMessage: (message: string) => void;
}

export interface HtmlViewProps {
  ref?: Ref<HtmlViewHandle>;
  html: string;
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The system has ended the page's process. The view stays blank until it is mounted again. */
  onTerminate: () => void;
}

/** Fills its parent with a self-contained page that cannot navigate. */
export type HtmlView = FunctionComponent<HtmlViewProps>;
