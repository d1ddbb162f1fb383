import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";

const CONFIG_DIRECTORY = resolve(__dirname, "../../.cache/config");

/** Returns the environment in which Expo and the Firebase CLI make no outside request. */
export function createOfflineEnvironment(): NodeJS.ProcessEnv {
  // The CLI skips its message-of-the-day request while `motd.fetched` is recent. A config
  // directory of our own also keeps the developer's Firebase login away from the emulators.
  const configPath = resolve(CONFIG_DIRECTORY, "configstore/firebase-tools.json");
  mkdirSync(dirname(configPath), { recursive: true });
  writeFileSync(configPath, JSON.stringify({ usage: false, motd: { fetched: Date.now() } }));

  return {
    ...process.env,
    XDG_CONFIG_HOME: CONFIG_DIRECTORY,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_NEW_ARCH_COMPAT_CHECK: "1",
    METADATA_SERVER_DETECTION: "none",
    NO_UPDATE_NOTIFIER: "1",
  };
}
