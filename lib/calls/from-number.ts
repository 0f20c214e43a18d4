import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useCurrentUser } from "@/lib/auth";
import { type BusinessNumber, useActiveNumbers } from "@/lib/numbers";

const useFromNumberStore = create(
  persist<{ numberId: string | null }>(() => ({ numberId: null }), {
    name: "call-from-number",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectFromNumber(numberId: string): void {
  useFromNumberStore.setState({ numberId });
}

/** The number last chosen on the keypad, else the first one that is shared with the user. */
export function useFromNumber(): BusinessNumber | undefined {
  const { id: userId } = useCurrentUser();
  const { data: numbers = [] } = useActiveNumbers();
  const numberId = useFromNumberStore((state) => state.numberId);
  return (
    numbers.find(({ id }) => id === numberId) ??
    numbers.find(({ sharedWith }) => sharedWith.includes(userId)) ??
    numbers[0]
  );
}
