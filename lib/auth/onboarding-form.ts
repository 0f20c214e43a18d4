import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { buildRequiredTextRule, MAX_LENGTHS } from "@/lib/forms/rules";

import { getDeviceCountry, type OnboardingIntent } from "./onboarding";

const createSchema = z.object({
  userName: buildRequiredTextRule(MAX_LENGTHS.userName),
  name: buildRequiredTextRule(MAX_LENGTHS.workspaceName),
  country: z.string(),
});
const joinSchema = createSchema.extend({ name: z.string() });

export type OnboardingForm = UseFormReturn<z.infer<typeof createSchema>>;

/** One form serves both intents, so that its values persist when `intent` changes. */
export function useOnboardingForm(
  intent: OnboardingIntent | null,
  userName: string,
): OnboardingForm {
  return useForm({
    resolver: zodResolver(intent === "join" ? joinSchema : createSchema),
    defaultValues: { userName, name: "", country: getDeviceCountry() },
  });
}
