import type { ReactNode } from "react";

import { OnboardingScreen } from "@/components/auth/onboarding-screen";
import { useSessionStore } from "@/lib/auth";

export default function WelcomeRoute(): ReactNode {
  // The navigator removes a protected route only after the session has ended.
  const isSignedIn = useSessionStore((session) => session.status === "signedIn");
  return isSignedIn ? <OnboardingScreen /> : null;
}
