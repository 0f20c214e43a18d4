import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { TextField } from "@/components/ui/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useAvailableNumbers } from "@/lib/numbers/queries";

import { PurchaseSheet } from "./purchase-sheet";

const MAX_AREA_CODE_LENGTH = 6;
const SEARCH_DELAY_MS = 300;

export function BuyNumberScreen(): ReactNode {
  const { t } = useTranslation("numbers", { keyPrefix: "buy" });
  const { country } = useWorkspace();
  const [typedAreaCode, setTypedAreaCode] = useState("");
  const [selectedE164, setSelectedE164] = useState<string | null>(null);
  const areaCode = useDebouncedValue(typedAreaCode, SEARCH_DELAY_MS);
  const availableQuery = useAvailableNumbers(areaCode);

  function selectNumber(e164: string): void {
    Keyboard.dismiss();
    setSelectedE164(e164);
  }

  return (
    <Screen isScrollable header={<DetailHeader title={t("title")} backHref="/settings/numbers" />}>
      <TextField
        autoFocus
        label={t("areaCode")}
        icon="search"
        inputMode="numeric"
        value={typedAreaCode}
        onChangeText={(text) =>
          setTypedAreaCode(text.replace(/\D/g, "").slice(0, MAX_AREA_CODE_LENGTH))
        }
      />
      {areaCode === "" ? (
        <EmptyState
          icon="number"
          title={t("promptTitle")}
          message={t("prompt")}
          className="grow-0"
        />
      ) : (
        <QueryState
          query={availableQuery}
          skeleton={<SettingsGroupSkeleton rowCount={6} />}
          isEmpty={(e164s) => e164s.length === 0}
          empty={
            <EmptyState
              icon="search"
              title={t("noneTitle", { areaCode })}
              message={t("none")}
              className="grow-0"
            />
          }
        >
          {(e164s) => (
            <SettingsGroup title={t("available")}>
              {e164s.map((e164) => (
                <SettingsRow
                  key={e164}
                  icon="number"
                  label={formatPhoneNumber(e164, country)}
                  onPress={() => selectNumber(e164)}
                />
              ))}
            </SettingsGroup>
          )}
        </QueryState>
      )}
      {selectedE164 && (
        <PurchaseSheet
          e164={selectedE164}
          onClose={() => setSelectedE164(null)}
          onPurchase={(numberId) => {
            setSelectedE164(null);
            router.replace(`/settings/numbers/${numberId}`);
          }}
        />
      )}
    </Screen>
  );
}
