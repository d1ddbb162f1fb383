import path from "node:path";

import { build } from "esbuild";

import { buildBrands } from "./buildBrands";
import { buildModels } from "./buildModels";

async function buildFunction(): Promise<void> {
  await buildModels();
  await buildBrands();
  // The bundles contain contract/ and the brand index. Packages stay external, as several are native.
  await build({
    absWorkingDir: path.join(__dirname, ".."),
    entryPoints: ["src/index.ts", "src/worker.ts"],
    outdir: "dist",
    bundle: true,
    packages: "external",
    platform: "node",
    target: "node20",
  });
}

void buildFunction();
