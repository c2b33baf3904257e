const packages = (...names) => `^(${names.join("|")})(/|$)`;

export const devAndTest = {
  regex: "^(~/|\\./)?(\\.\\./)*(dev|test)(/|$)",
  message: "The app imports nothing from dev/ or test/. An entry point hands stand-ins in.",
};

export const phoneLibraries = {
  regex: packages(
    "@react-native-community/netinfo",
    "@react-native-firebase",
    "expo-document-picker",
    "expo-file-system",
    "expo-image-picker",
    "expo-local-authentication",
    "expo-modules-core",
    "expo-screen-capture",
    "expo-secure-store",
    "expo-sharing",
    "react-native-mmkv",
    "react-native-nitro-modules",
    "react-native-webview",
  ),
  message: "Only src/native/ imports phone-only libraries. Reach them through Services.",
};

export const frameworks = {
  regex: `${packages("@?react[^/]*", "@?expo(-[^/]+)?", "nativewind", "@shopify", "@tanstack/react-query")}|^zustand($|/(?!vanilla))`,
  message:
    "Logic imports no React, React Native or Expo, and takes zustand from zustand/vanilla. Hooks are the bridge.",
};

export const phoneFolders = {
  regex: "^(~/|(\\.\\./)+)(native|(\\.\\./)?modules)(/|$)",
  message: "Only the phone's entry imports the phone's services. Reach them through Services.",
};
