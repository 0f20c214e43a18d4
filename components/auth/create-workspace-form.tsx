import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { FormTextField } from "@/components/ui/form-text-field";
import { Select } from "@/components/ui/select";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api";
import { useCurrentUser } from "@/lib/auth";
import { getDeviceTimeZone, listCountryOptions } from "@/lib/auth/onboarding";
import type { OnboardingForm } from "@/lib/auth/onboarding-form";
import { useCreateWorkspace } from "@/lib/auth/queries";

export function CreateWorkspaceForm({ form }: { form: OnboardingForm }): ReactNode {
  const { t } = useTranslation("auth", { keyPrefix: "onboarding" });
  const user = useCurrentUser();
  const [countryOptions] = useState(listCountryOptions);
  const createWorkspace = useCreateWorkspace();
  const { control, handleSubmit, setFocus } = form;

  if (!user.canCreateWorkspace) {
    return <Banner icon="lock" title={t("creationDeniedTitle")} message={t("creationDenied")} />;
  }

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="userName"
        label={t("userName")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("name")}
      />
      <FormTextField
        control={control}
        name="name"
        label={t("workspaceName")}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <View className="gap-1.5">
        <Controller
          control={control}
          name="country"
          render={({ field }) => (
            <Select
              variant="field"
              label={t("country")}
              options={countryOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Text variant="caption" color="muted">
          {t("countryHint")}
        </Text>
      </View>
      <FieldError message={createWorkspace.error && getErrorMessage(createWorkspace.error)} />
      <Button
        label={t("createSubmit")}
        isLoading={createWorkspace.isPending}
        onPress={handleSubmit((values) =>
          createWorkspace.mutate({ ...values, timezone: getDeviceTimeZone() }),
        )}
      />
    </View>
  );
}
