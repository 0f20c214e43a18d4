import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { buildRequiredTextRule, MAX_LENGTHS } from "@/lib/forms/rules";
import { useActiveNumbers } from "@/lib/numbers";
import { useBuyNumber } from "@/lib/numbers/mutations";

const formSchema = z.object({ label: buildRequiredTextRule(MAX_LENGTHS.numberLabel) });

interface PurchaseSheetProps {
  e164: string;
  onPurchase: (numberId: string) => void;
  onClose: () => void;
}

export function PurchaseSheet({ e164, onPurchase, onClose }: PurchaseSheetProps): ReactNode {
  const { t } = useTranslation("numbers");
  const formattedNumber = formatPhoneNumber(e164, useWorkspace().country);
  const isFirstNumber = !useActiveNumbers().data?.length;
  const buyNumber = useBuyNumber();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: isFirstNumber ? t("buy.firstLabel") : "" },
  });

  const submitPurchase = handleSubmit(({ label }) =>
    buyNumber.mutate(
      { e164, label },
      {
        onSuccess: (number) => {
          showToast(t("buy.success", { number: formattedNumber }));
          onPurchase(number.id);
        },
      },
    ),
  );

  return (
    <FormSheet
      title={t("buy.confirmTitle")}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t("buy.submit")} isLoading={buyNumber.isPending} onPress={submitPurchase} />
      }
    >
      <Text variant="hero" isTabular numberOfLines={1} adjustsFontSizeToFit className="text-center">
        {formattedNumber}
      </Text>
      <FormTextField
        control={control}
        name="label"
        label={t("name")}
        hint={t("nameHint")}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FieldError message={buyNumber.error && getErrorMessage(buyNumber.error)} />
    </FormSheet>
  );
}
