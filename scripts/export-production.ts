import { execFileSync } from "node:child_process";

/** Runs `expo export` on the production entry, writing to `outputDirectory`. */
export function exportProduction(outputDirectory: string, flags: string[]): void {
  execFileSync(
    "npm",
    ["run", "--silent", "expo", "--", "export", "--output-dir", outputDirectory, ...flags],
    {
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
}
