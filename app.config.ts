import { existsSync } from "node:fs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.whelk.ssh";
const VIOLET = "#6d28d9";

const buildNumber = version.split(".").reduce((sum, part) => sum * 100 + Number(part), 0);

/** What iOS shows when it asks for each permission. */
const USAGE = {
  en: {
    NSLocalNetworkUsageDescription: "Whelk connects to the SSH servers that you choose on your local network.",
    NSFaceIDUsageDescription: "Whelk uses Face ID to unlock the app and your saved keys and passwords.",
    NSPhotoLibraryUsageDescription: "Whelk sends the photos that you choose to your server.",
    NSPhotoLibraryAddUsageDescription:
      "Whelk adds a downloaded image or video to your photos when you choose to save it there.",
  },
  de: {
    NSLocalNetworkUsageDescription: "Whelk verbindet sich mit den ausgewählten SSH-Servern im lokalen Netzwerk.",
    NSFaceIDUsageDescription: "Whelk entsperrt mit Face ID die App und die gespeicherten Schlüssel und Passwörter.",
    NSPhotoLibraryUsageDescription: "Whelk sendet die Fotos, die du auswählst, an deinen Server.",
    NSPhotoLibraryAddUsageDescription:
      "Whelk fügt ein heruntergeladenes Bild oder Video zu deinen Fotos hinzu, wenn du es dort sicherst.",
  },
  es: {
    NSLocalNetworkUsageDescription: "Whelk se conecta a los servidores SSH que elijas en tu red local.",
    NSFaceIDUsageDescription: "Whelk usa Face ID para desbloquear la app y tus claves y contraseñas guardadas.",
    NSPhotoLibraryUsageDescription: "Whelk envía a tu servidor las fotos que elijas.",
    NSPhotoLibraryAddUsageDescription:
      "Whelk añade una imagen o un vídeo descargado a tus fotos cuando eliges guardarlo allí.",
  },
  "zh-Hans": {
    NSLocalNetworkUsageDescription: "Whelk 需要连接你在本地网络中选择的 SSH 服务器。",
    NSFaceIDUsageDescription: "Whelk 使用面容 ID 解锁应用以及已保存的密钥和密码。",
    NSPhotoLibraryUsageDescription: "Whelk 会将你选择的照片发送到你的服务器。",
    NSPhotoLibraryAddUsageDescription: "当你选择存储已下载的图像或视频时，Whelk 会将其添加到你的照片图库。",
  },
};

/** Where Firebase's files belong, or null when there is neither: that build leaves Firebase out altogether. */
function findFirebaseFiles() {
  const folder = path.resolve(__dirname, process.env.WHELK_FIREBASE_DIR ?? ".");
  const android = path.join(folder, "google-services.json");
  const ios = path.join(folder, "GoogleService-Info.plist");
  return existsSync(android) || existsSync(ios) ? { android, ios } : null;
}

const firebaseFiles = findFirebaseFiles();

// Expo reads this file before it bundles, and the bundler inlines the flag.
process.env.EXPO_PUBLIC_FIREBASE = String(firebaseFiles !== null);

const firebasePlugins: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];

export default {
  name: "Whelk",
  slug: "whelk",
  version,
  scheme: "whelk",
  platforms: ["android", "ios"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  primaryColor: VIOLET,
  locales: Object.fromEntries(Object.entries(USAGE).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    infoPlist: { ...USAGE.en, CFBundleAllowMixedLocalizations: true },
    googleServicesFile: firebaseFiles?.ios,
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: VIOLET,
    },
    allowBackup: false,
    // Expo's template and some libraries ask for these, for features that Whelk does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    googleServicesFile: firebaseFiles?.android,
  },
  plugins: [
    // Its site map is drawn outside the root layout, and so outside App lock.
    ["expo-router", { sitemap: false }],
    "expo-secure-store",
    ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
    "./plugins/with-hardware-keyboard.js",
    ["expo-localization", { supportedLocales: Object.keys(USAGE) }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/images/splash-icon-dark.png", backgroundColor: "#000000" },
      },
    ],
    [
      "expo-build-properties",
      {
        android: { enableMinifyInReleaseBuilds: true },
        ios: {
          // An app built with Xcode 27 does not launch without the scene lifecycle.
          enableSceneSupport: true,
          ...(firebaseFiles && { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] }),
        },
      },
    ],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
} satisfies ExpoConfig;
