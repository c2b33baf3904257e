const { getConfig } = require("expo/config");

const hasFirebase = getConfig(__dirname, { skipPlugins: true }).exp.android.googleServicesFile !== undefined;
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
