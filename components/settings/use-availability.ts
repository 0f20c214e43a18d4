import { showErrorToast } from "@/components/ui/toast";
import { useCurrentUser } from "@/lib/auth";
import { useSetStatus } from "@/lib/auth/account-mutations";

interface Availability {
  isAvailable: boolean;
  setIsAvailable: (isAvailable: boolean) => void;
}

export function useAvailability(): Availability {
  const { status } = useCurrentUser();
  const setStatus = useSetStatus();
  return {
    isAvailable: status === "available",
    setIsAvailable: (isAvailable) =>
      setStatus.mutate(isAvailable ? "available" : "away", {
        onError: showErrorToast,
      }),
  };
}
