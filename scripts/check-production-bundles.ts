/** Exports the production app for iOS and Android, and fails if a bundle has dev code or no styles. */
import { readFileSync } from "node:fs";
import path from "node:path";
import { exportProduction } from "./export-production";

const OUTPUT_DIRECTORY = "build/production";
const PLATFORMS = ["ios", "android"] as const;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|tests|e2e|scripts)\/|lowflame-dev/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8")) as Value;
}

// The Hermes compiler has no build for Arm Linux, and the source maps do not depend on it.
exportProduction(OUTPUT_DIRECTORY, ["--source-maps", "--no-bytecode"]);

for (const platform of PLATFORMS) {
  const { bundle } = readJson<ExportMetadata>("metadata.json").fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes("/src/app.tsx")) {
    throw new Error(`The ${platform} source map does not list /src/app.tsx`);
  }
  if (!readFileSync(path.join(OUTPUT_DIRECTORY, bundle), "utf8").includes("--color-surface")) {
    throw new Error(`The ${platform} bundle lacks NativeWind's compiled rules`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
