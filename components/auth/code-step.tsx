import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { getErrorMessage } from "@/lib/api";
import { useRequestCode, useVerifyCode } from "@/lib/auth/queries";

import { AuthPage } from "./auth-page";

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation("auth");
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  useHardwareBack(onBack);

  function showError(error: Error): void {
    setErrorMessage(getErrorMessage(error));
  }

  function submitCode(submittedCode: string): void {
    if (verifyCode.isPending) return;
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t("code.incomplete"));
      return;
    }
    setErrorMessage(null);
    verifyCode.mutate(submittedCode, { onError: showError });
  }

  function changeCode(text: string): void {
    // `maxLength` would truncate a pasted "123 456" before its space is removed.
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onError: showError,
      onSuccess: () => {
        changeCode("");
        showToast(t("code.resent"));
      },
    });
  }

  return (
    <AuthPage title={t("code.title")} intro={t("code.intro", { email })}>
      <TextField
        autoFocus
        label={t("code.label")}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        inputClassName="min-h-14 text-[24px] font-semibold tracking-[8px]"
        style={{ textAlign: "center" }}
        error={errorMessage}
      />
      <Button
        label={t("code.submit")}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <Button
          variant="text"
          label={t("code.resend")}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label={t("code.changeEmail")} onPress={onBack} />
      </View>
    </AuthPage>
  );
}
