import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

function readConfig(projectRoot: string, type: "introspect" | "public") {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", type, "--json", projectRoot],
    {
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  return JSON.parse(output);
}

describe("the introspected production config", () => {
  const config = readConfig(".", "introspect");
  const { android, ios } = config._internal.modResults;

  it("requests only the Android permissions that the app uses", () => {
    const permissions = android.manifest.manifest["uses-permission"]
      .filter(({ $: attributes }: any) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }: any) =>
        attributes["android:name"].replace("android.permission.", ""),
      );

    expect(permissions.sort()).toEqual([
      "MODIFY_AUDIO_SETTINGS",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  it("declares no iOS usage description or background mode", () => {
    expect(
      Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key)),
    ).toEqual([]);
  });

  it("declares only the time-sensitive notification entitlement", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  it("targets phones only", () => {
    expect(config.platforms).toEqual(["ios", "android"]);
  });
});

it.each([".", "dev"])(
  "resolves every icon and splash path from the project root '%s'",
  (projectRoot) => {
    const { _internal, ...config } = readConfig(projectRoot, "public");
    const imagePaths = JSON.stringify(config).match(/[^"]+\.png/g)!;

    expect(imagePaths.length).toBeGreaterThanOrEqual(6);
    expect(
      imagePaths.filter((imagePath) => !existsSync(path.resolve(projectRoot, imagePath))),
    ).toEqual([]);
  },
);
