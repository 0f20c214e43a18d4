import { DeviceEventEmitter, Platform } from "react-native";
import RNCallKeep, { type AudioRoute as SystemRoute } from "react-native-callkeep";
import InCallManager from "react-native-incall-manager";

import type { AudioRouter } from "./call-audio-sip";
import type { AudioRoute, AudioRouteState } from "./call-audio-types";

const ROUTES: readonly AudioRoute[] = ["earpiece", "speaker", "bluetooth", "wiredHeadset"];

const INITIAL_STATE: AudioRouteState = { current: "earpiece", available: ["earpiece", "speaker"] };

const CALLKEEP_ROUTE_TYPES: Record<AudioRoute, string> = {
  earpiece: "Phone",
  speaker: "Speaker",
  bluetooth: "Bluetooth",
  wiredHeadset: "Headset",
};

const ANDROID_DEVICE_NAMES: Record<AudioRoute, string> = {
  earpiece: "EARPIECE",
  speaker: "SPEAKER_PHONE",
  bluetooth: "BLUETOOTH",
  wiredHeadset: "WIRED_HEADSET",
};

interface AndroidDeviceStatus {
  /** A JSON array of device names. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

function buildRouteState(
  namesByRoute: Record<AudioRoute, string>,
  availableNames: readonly string[],
  selectedName: string | undefined,
): AudioRouteState {
  return {
    current: ROUTES.find((route) => namesByRoute[route] === selectedName) ?? "earpiece",
    available: ROUTES.filter((route) => availableNames.includes(namesByRoute[route])),
  };
}

function reportRouteError(error: unknown): void {
  console.warn("The audio route request failed.", error);
}

function createAndroidRouter(): AudioRouter {
  return {
    initialState: INITIAL_STATE,
    start(onChange) {
      const subscription = DeviceEventEmitter.addListener(
        "onAudioDeviceChanged",
        (status: AndroidDeviceStatus) => {
          const availableNames: string[] = JSON.parse(status.availableAudioDeviceList);
          onChange(
            buildRouteState(ANDROID_DEVICE_NAMES, availableNames, status.selectedAudioDevice),
          );
        },
      );
      InCallManager.start({ media: "audio" });
      return () => {
        subscription.remove();
        InCallManager.stop();
      };
    },
    selectRoute(route, callId) {
      // Telecom overrides AudioManager while it has a connection for the call, so both are set.
      InCallManager.chooseAudioRoute(ANDROID_DEVICE_NAMES[route]).catch(reportRouteError);
      RNCallKeep.setAudioRoute(callId, CALLKEEP_ROUTE_TYPES[route]).catch(reportRouteError);
    },
  };
}

/** CallKit activates the audio session, so `InCallManager.start` is not called on iOS. */
function createIosRouter(): AudioRouter {
  let systemRoutes: SystemRoute[] = [];

  async function readRouteState(): Promise<AudioRouteState> {
    // The library declares `Promise<void>`, but its native method resolves with the routes.
    const routes = (await RNCallKeep.getAudioRoutes()) as unknown as SystemRoute[];
    systemRoutes = routes.map((route) =>
      route.type === "CarAudio" ? { ...route, type: CALLKEEP_ROUTE_TYPES.bluetooth } : route,
    );
    return buildRouteState(
      CALLKEEP_ROUTE_TYPES,
      systemRoutes.map((route) => route.type),
      systemRoutes.find((route) => route.selected)?.type,
    );
  }

  return {
    initialState: INITIAL_STATE,
    start(onChange) {
      const refreshRouteState = () => readRouteState().then(onChange, reportRouteError);
      const subscription = RNCallKeep.addEventListener("didChangeAudioRoute", refreshRouteState);
      InCallManager.startProximitySensor();
      void refreshRouteState();
      return () => {
        subscription.remove();
        InCallManager.stopProximitySensor();
      };
    },
    selectRoute(route, callId) {
      // Selecting an input does not remove the speaker override.
      InCallManager.setForceSpeakerphoneOn(route === "speaker");
      const systemRoute = systemRoutes.find(({ type }) => type === CALLKEEP_ROUTE_TYPES[route]);
      if (systemRoute) RNCallKeep.setAudioRoute(callId, systemRoute.name).catch(reportRouteError);
    },
  };
}

export function createAudioRouter(): AudioRouter {
  return Platform.OS === "ios" ? createIosRouter() : createAndroidRouter();
}
