require("tsx/cjs");
const path = require("node:path");
const { version } = require("./package.json");
const { THEMES } = require("./src/theme.ts");

const APPLICATION_ID = "app.lowflame";

/** Only a development build uses the network, to load its bundle. */
const USES_NETWORK = process.env.APP_VARIANT === "development";
const ANDROID_NETWORK_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
];
const IOS_NETWORK_KEYS = ["NSLocalNetworkUsageDescription", "NSBonjourServices"];

/** Expo resolves asset paths against `projectRoot`, which is dev/ for the development entry. */
module.exports = ({ projectRoot }) => {
  const getIdentityPath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, "assets/identity", fileName));

  return {
    name: "Lowflame",
    slug: "lowflame",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    backgroundColor: THEMES.light.colors.background,
    icon: getIdentityPath("icon.png"),
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getIdentityPath("adaptive-foreground.png"),
        monochromeImage: getIdentityPath("adaptive-monochrome.png"),
        backgroundColor: THEMES.light.colors.hero,
      },
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.VIBRATE"],
      blockedPermissions: [
        ...(USES_NETWORK ? [] : ANDROID_NETWORK_PERMISSIONS),
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      // A plugin that is listed earlier edits the native files later.
      [
        require.resolve("./plugins/remove-unused-ios-keys"),
        {
          // Local notifications do not need the push entitlement that expo-notifications adds.
          entitlementKeys: ["aps-environment"],
          infoPlistKeys: USES_NETWORK ? [] : IOS_NETWORK_KEYS,
        },
      ],
      [
        "expo-splash-screen",
        {
          image: getIdentityPath("splash-light.png"),
          imageWidth: 200,
          backgroundColor: THEMES.light.colors.background,
          dark: {
            image: getIdentityPath("splash-dark.png"),
            backgroundColor: THEMES.dark.colors.background,
          },
        },
      ],
      [
        "expo-notifications",
        { icon: getIdentityPath("notification-icon.png"), color: THEMES.light.colors.accent },
      ],
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      "@react-native-community/datetimepicker",
    ],
  };
};
