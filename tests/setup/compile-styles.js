const { execFileSync } = require("node:child_process");

/** Compiles the Tailwind classes for each platform, so that tests see the native styles. */
module.exports = function compileStyles() {
  for (const platform of ["ios", "android"]) {
    const tailwindArguments = ["--input", "global.css", "--output", `build/styles/${platform}.css`];
    execFileSync(process.execPath, [require.resolve("tailwindcss/lib/cli"), ...tailwindArguments], {
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: "pipe",
    });
  }
};
