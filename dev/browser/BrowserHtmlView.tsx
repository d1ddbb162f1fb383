import { useEffect, useImperativeHandle, useRef } from "react";

import type { HtmlViewProps } from "@/src/services/interfaces/htmlView";

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };</script>`;

export function BrowserHtmlView({ ref, html, label, onMessage }: HtmlViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, "*"),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>) {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html + BRIDGE_SCRIPT}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}
