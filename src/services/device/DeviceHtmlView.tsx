import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import type { HtmlViewProps } from "@/src/services/interfaces/htmlView";

export function DeviceHtmlView({ html, label, onMessage, onTerminate }: HtmlViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      // A URL outside `originWhitelist` would open in the system browser, so all are filtered here.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
