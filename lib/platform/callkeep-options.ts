import i18next from "i18next";
import RNCallKeep, { AudioSessionMode } from "react-native-callkeep";

const APP_NAME = "Ringfolk";

export function buildCallKeepOptions(): Parameters<typeof RNCallKeep.setup>[0] {
  return {
    ios: {
      appName: APP_NAME,
      includesCallsInRecents: false,
      supportsVideo: false,
      maximumCallGroups: "2",
      maximumCallsPerCallGroup: "1",
      audioSession: { mode: AudioSessionMode.voiceChat },
    },
    android: {
      // Self-managed calls stay out of the call log and need no calling account.
      selfManaged: true,
      foregroundService: {
        channelId: "ongoing-calls",
        channelName: i18next.t("system.ongoingChannel", { ns: "calls" }),
        notificationTitle: i18next.t("system.ongoingTitle", { ns: "calls" }),
        notificationIcon: "ic_launcher",
      },
      // The type requires the texts of the calling account dialog, which this mode never shows.
      alertTitle: "",
      alertDescription: "",
      cancelButton: "",
      okButton: "",
      additionalPermissions: [],
    },
  };
}
