import { Platform } from "react-native";
import RNCallKeep, { type AudioRoute as SystemRoute } from "react-native-callkeep";
import InCallManager from "react-native-incall-manager";

import type { AudioRouter } from "./call-audio-sip";
import type { AudioRoute, AudioRouteState } from "./call-audio-types";

const ROUTES: readonly AudioRoute[] = ["earpiece", "speaker", "bluetooth", "wiredHeadset"];

const ROUTES_BY_SYSTEM_TYPE: Record<string, AudioRoute> = {
  Phone: "earpiece",
  Speaker: "speaker",
  Bluetooth: "bluetooth",
  CarAudio: "bluetooth",
  Headset: "wiredHeadset",
};

function reportRouteError(error: unknown): void {
  console.warn("The audio route request failed.", error);
}

async function fetchSystemRoutes(): Promise<SystemRoute[]> {
  // The library declares `Promise<void>`, but both native methods resolve with the routes.
  return (await RNCallKeep.getAudioRoutes()) as unknown as SystemRoute[];
}

function findSystemRoute(systemRoutes: SystemRoute[], route: AudioRoute): SystemRoute | undefined {
  return systemRoutes.find(({ type }) => ROUTES_BY_SYSTEM_TYPE[type] === route);
}

function buildRouteState(systemRoutes: SystemRoute[]): AudioRouteState {
  const selectedType = systemRoutes.find(({ selected }) => selected)?.type ?? "Phone";
  return {
    current: ROUTES_BY_SYSTEM_TYPE[selectedType] ?? "earpiece",
    available: ROUTES.filter((route) => findSystemRoute(systemRoutes, route)),
  };
}

/** Returns the function that ends the in-call mode. */
function startInCallMode(): () => void {
  if (Platform.OS === "ios") {
    // CallKit activates the audio session, which `InCallManager.start` would also do.
    InCallManager.startProximitySensor();
    return () => InCallManager.stopProximitySensor();
  }
  InCallManager.start({ media: "audio" });
  return () => InCallManager.stop();
}

/** Routes through CallKit and Telecom, which own the audio route during a call. */
export function createAudioRouter(): AudioRouter {
  let systemRoutes: SystemRoute[] = [];

  return {
    initialState: { current: "earpiece", available: ["earpiece", "speaker"] },

    start(onChange) {
      function refreshRoutes(): void {
        fetchSystemRoutes().then((routes) => {
          systemRoutes = routes;
          onChange(buildRouteState(routes));
        }, reportRouteError);
      }

      const stopInCallMode = startInCallMode();
      const subscription = RNCallKeep.addEventListener("didChangeAudioRoute", refreshRoutes);
      refreshRoutes();
      return () => {
        subscription.remove();
        stopInCallMode();
      };
    },

    selectRoute(route, callId) {
      // Selecting another route does not remove the speaker override.
      InCallManager.setForceSpeakerphoneOn(route === "speaker");
      const systemRoute = findSystemRoute(systemRoutes, route);
      if (systemRoute) RNCallKeep.setAudioRoute(callId, systemRoute.name).catch(reportRouteError);
    },
  };
}
