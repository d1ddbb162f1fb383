// Exports the store bundles and checks their source maps. Run after `npm run build:assets`.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { createOfflineEnvironment } from "@/dev/server/offlineEnvironment";

const PLATFORMS = ["ios", "android"];
const ENTRY_SOURCE = "/release/index.tsx";
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|bench|functions)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
  if (!canCompileBytecode) platformArguments.push("--no-bytecode");
  execFileSync(
    "npx",
    ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory],
    {
      cwd: resolve(__dirname, "../.."),
      env: {
        ...createOfflineEnvironment(),
        EXTRACTION_URL: "https://function.invalid/extractDocument",
      },
      stdio: "inherit",
    },
  );
}

function checkBundle(outputDirectory, platform) {
  const { fileMetadata } = readJson(join(outputDirectory, "metadata.json"));
  const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);

  // This also proves that source paths have the form that UNSHIPPED_SOURCE_PATTERN expects.
  assert.ok(sources.includes(ENTRY_SOURCE), `the ${platform} source map lacks ${ENTRY_SOURCE}`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  assert.equal(
    unshippedSources.length,
    0,
    `the ${platform} bundle contains ${unshippedSources.join(", ")}`,
  );

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/, test/, bench/ or functions/`,
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), "plumslip-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
