import { spawnSync } from "node:child_process";

import { PROJECT_ID } from "./emulatorProject";
import { createOfflineEnvironment } from "../../dev/server/offlineEnvironment";
import { createPlaySigner } from "../functions/proof/playSigner";

const playSigner = createPlaySigner();

const { status, error } = spawnSync(
  "firebase",
  [
    "emulators:exec",
    "--config=firebase.test.json",
    "--only=functions,firestore",
    `--project=${PROJECT_ID}`,
    "jest --runInBand --selectProjects emulator",
  ],
  {
    stdio: "inherit",
    env: {
      ...createOfflineEnvironment(),
      ORT_DISABLE_TELEMETRY: "1",
      PLAY_LICENSE_KEY: playSigner.licenseKey,
      TEST_PLAY_PROOF: JSON.stringify(playSigner.createProof()),
    },
  },
);
if (error) throw new Error("The Firebase CLI did not start. Is it on PATH?", { cause: error });
process.exitCode = status ?? 1;
