const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "nativewind",
  "immer",
  "react-redux",
  "@reduxjs",
  "standard-navigation",
];

const PLATFORM_TESTS = ["tests/app/**/*.test.tsx", "src/services/device/*.test.ts?(x)"];

function createProject(platform, overrides) {
  return {
    preset: `jest-expo/${platform}`,
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
      "\\.(css|wav|webp)$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    ...overrides,
  };
}

function createPlatformProject(platform) {
  return createProject(platform, {
    displayName: platform,
    testMatch: PLATFORM_TESTS.map((pattern) => `<rootDir>/${pattern}`),
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/setup/render-recorder.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/setup/platform.ts"],
  });
}

module.exports = {
  globalSetup: "<rootDir>/tests/setup/compile-styles.js",
  testTimeout: 120_000,
  projects: [
    createProject("ios", {
      displayName: "unit",
      testMatch: ["<rootDir>/{src,tests}/**/*.test.ts"],
      testPathIgnorePatterns: ["/src/services/device/"],
      testEnvironment: "<rootDir>/tests/setup/time-zone-environment.js",
      setupFilesAfterEnv: ["<rootDir>/tests/setup/unit.ts"],
    }),
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
