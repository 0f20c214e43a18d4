import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api";
import { useSessionStore } from "@/lib/auth";
import {
  type OnboardingIntent,
  setOnboardingIntent,
  useOnboardingStore,
} from "@/lib/auth/onboarding";
import { useRequestCode } from "@/lib/auth/queries";
import { emailRule } from "@/lib/forms/rules";

import { AuthPage } from "./auth-page";

const formSchema = z.object({ email: emailRule });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const intent = useOnboardingStore((state) => state.intent);
  const hasExpired = useSessionStore((session) => session.hasExpired);
  const requestCode = useRequestCode();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  function chooseIntent(chosenIntent: OnboardingIntent): void {
    setOnboardingIntent(chosenIntent);
    setFocus("email");
  }

  const footer = intent ? (
    <Button
      variant="text"
      label={t("newUser.backToSignIn")}
      onPress={() => setOnboardingIntent(null)}
    />
  ) : (
    <SettingsGroup title={t("newUser.title")}>
      <SettingsRow
        icon="business"
        label={t("newUser.create.label")}
        detail={t("newUser.create.detail")}
        onPress={() => chooseIntent("create")}
      />
      <SettingsRow
        icon="group-add"
        tone="success"
        label={t("newUser.join.label")}
        detail={t("newUser.join.detail")}
        onPress={() => chooseIntent("join")}
      />
    </SettingsGroup>
  );

  return (
    <AuthPage
      title={intent ? t(`newUser.${intent}.label`) : t("common:appName")}
      intro={intent ? t(`newUser.${intent}.intro`) : t("tagline")}
      footer={footer}
    >
      {hasExpired && <Banner message={t("expired")} />}
      <FormTextField
        control={control}
        name="email"
        label={t("email.label")}
        placeholder={t("email.placeholder")}
        icon="mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChange={() => requestCode.isError && requestCode.reset()}
        onSubmitEditing={submitEmail}
        error={requestCode.error && getErrorMessage(requestCode.error)}
      />
      <Button label={t("email.submit")} isLoading={requestCode.isPending} onPress={submitEmail} />
      <Text variant="secondary" color="muted" className="text-center web:text-balance">
        {t("email.hint")}
      </Text>
    </AuthPage>
  );
}
