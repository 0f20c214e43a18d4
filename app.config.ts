// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { COLORS } from "./constants/colors";
import { version } from "./package.json";

const APP_ID = process.env.APP_ID ?? "com.ringfolk.app";
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? "1";

const PERMISSION_TEXTS = {
  camera: "Ringfolk uses the camera to take photos that you text to customers.",
  contacts: "Ringfolk reads your contacts so you can choose which ones to share with your team.",
  microphone: "Ringfolk uses the microphone for calls and to record your greetings.",
  photos: "Ringfolk opens your photos so you can text them to customers.",
};

const ANDROID_PERMISSIONS = [
  "FOREGROUND_SERVICE_MICROPHONE",
  "FOREGROUND_SERVICE_PHONE_CALL",
  "MANAGE_OWN_CALLS",
  "POST_NOTIFICATIONS",
];

/** Libraries request these for features that Ringfolk does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "BIND_TELECOM_CONNECTION_SERVICE",
  "CALL_PHONE",
  "READ_EXTERNAL_STORAGE",
  "READ_PHONE_NUMBERS",
  "READ_PHONE_STATE",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_CONTACTS",
];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const config: ExpoConfig = {
  name: "Ringfolk",
  slug: "ringfolk",
  scheme: "ringfolk",
  version,
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The query cache holds customers' messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: COLORS.light.primary,
    },
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    "./plugins/with-calling.ts",
    "@config-plugins/react-native-callkeep",
    [
      "@config-plugins/react-native-webrtc",
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: PERMISSION_TEXTS.microphone,
      },
    ],
    ["expo-audio", { enableBackgroundPlayback: false }],
    ["expo-contacts", { contactsPermission: PERMISSION_TEXTS.contacts }],
    ["expo-image-picker", { photosPermission: PERMISSION_TEXTS.photos }],
    "expo-localization",
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: COLORS.light.primary },
    ],
    "expo-router",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 96,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
