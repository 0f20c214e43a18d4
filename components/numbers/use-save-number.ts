import { showErrorToast } from "@/components/ui/toast";
import { type NumberChanges, useUpdateNumber } from "@/lib/numbers/mutations";

/** Saves the change of a switch or a checkbox, which has no inline error message. */
export function useSaveNumber(numberId: string): (changes: NumberChanges) => void {
  const updateNumber = useUpdateNumber(numberId);
  return (changes) => void updateNumber.mutateAsync(changes).catch(showErrorToast);
}
