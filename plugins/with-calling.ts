import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
} from "expo/config-plugins";

type Application = AndroidConfig.Manifest.ManifestApplication;

const CONNECTION_SERVICE = "io.wazo.callkeep.VoiceConnectionService";
const BACKGROUND_MESSAGING_SERVICE = "io.wazo.callkeep.RNCallKeepBackgroundMessagingService";
const SCREEN_CAPTURE_SERVICE = "com.oney.WebRTCModule.MediaProjectionService";

function setServiceAttributes(
  application: Application,
  name: string,
  attributes: Record<string, string>,
): void {
  application.service ??= [];
  const service = application.service.find(({ $ }) => $["android:name"] === name);
  if (service) {
    Object.assign(service.$, attributes);
  } else {
    application.service.push({ $: { "android:name": name, ...attributes } });
  }
}

const withCallServices: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    setServiceAttributes(application, CONNECTION_SERVICE, {
      "android:label": "@string/app_name",
      "android:foregroundServiceType": "phoneCall|microphone",
    });
    setServiceAttributes(application, BACKGROUND_MESSAGING_SERVICE, {
      "android:exported": "false",
    });
    setServiceAttributes(application, SCREEN_CAPTURE_SERVICE, { "tools:node": "remove" });
    return manifestConfig;
  });

/** Replaces the modes that libraries add: expo-task-manager adds `fetch`, which is unused. */
const withCallBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ["audio", "voip"];
    return plistConfig;
  });

/**
 * Corrects the output of the WebRTC and CallKeep plugins. Mods run in the reverse order of their
 * plugins, so this plugin must be listed first.
 */
const withCalling: ConfigPlugin = (config) => withCallBackgroundModes(withCallServices(config));

export default withCalling;
