const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** A keyboard with arrow keys changes `navigation` as it connects, for which Android would restart every screen. */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults);
    const handled = new Set(activity["android:configChanges"].split("|")).add("navigation");
    activity["android:configChanges"] = [...handled].join("|");
    return project;
  });
