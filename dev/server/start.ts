// `npm run dev`: builds, then runs the Functions emulator, Metro and the stand-ins' server.
import { execSync, spawn } from "node:child_process";
import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import {
  APP_URL,
  DEV_SERVER_PORT,
  FIREBASE_PROJECT_ID,
  FUNCTIONS_PORT,
  LOOPBACK_HOST,
  APP_PORT,
} from "@/dev/addresses";
import firebaseConfig from "@/firebase.json";

import { createDevServer } from "./devServer";
import { createOfflineEnvironment } from "./offlineEnvironment";
import { createPurchaseSigner } from "./purchaseSigner";

const { values: options } = parseArgs({
  options: {
    /** The computer's address on the local network, for a phone to connect to. */
    lan: { type: "string" },
    /** Serves a static, optimized build, as the browser tests and benchmarks need. */
    production: { type: "boolean" },
  },
});

/** The emulator takes its listening address only from a config file in the project's root. */
function writeLanConfig(host: string): string {
  const path = "firebase.lan.json";
  const emulators = { ...firebaseConfig.emulators, functions: { host, port: FUNCTIONS_PORT } };
  writeFileSync(path, JSON.stringify({ ...firebaseConfig, emulators }));
  return path;
}

execSync("npm run --silent build", { stdio: "inherit" });

const host = options.lan ?? LOOPBACK_HOST;
const signer = createPurchaseSigner();
createDevServer(signer).listen(DEV_SERVER_PORT, host);

const env = {
  ...createOfflineEnvironment(),
  PLAY_LICENSE_KEY: signer.licenseKey,
  EXPO_PUBLIC_DEV_HOST: host,
};
if (options.production) {
  execSync("expo export --platform web", { cwd: "dev", stdio: "inherit", env });
}

const appCommand = options.production
  ? `sirv dev/dist --single --no-ignores --etag --quiet --host ${host} --port ${APP_PORT}`
  : `expo start dev --port ${APP_PORT} ${options.lan ? "--lan" : "--localhost"}`;
const configPath = options.lan ? writeLanConfig(host) : "firebase.json";

console.log(`Plumslip will be at ${APP_URL}`);
spawn(
  `firebase emulators:exec --only functions --project ${FIREBASE_PROJECT_ID} --config ${configPath} "${appCommand}"`,
  {
    shell: true,
    stdio: "inherit",
    env,
  },
).on("exit", (exitCode) => process.exit(exitCode ?? 0));

// Ctrl-C reaches the emulator too. This process exits once the emulator has shut down.
process.on("SIGINT", () => undefined);
