import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { ChoiceRow } from "@/components/ui/choice-row";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { getTimeZoneCity, getTimeZoneName, searchTimeZones } from "@/lib/hours";

type TimeZoneSheetProps = {
  /** An IANA name. */
  value: string;
  /** The ISO country whose zones are listed before a search. */
  country: string;
  onChange: (timeZone: string) => void;
  onClose: () => void;
};

export function TimeZoneSheet({
  value,
  country,
  onChange,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation("hours");
  const [searchText, setSearchText] = useState("");
  const timeZones = useMemo(() => {
    const results = searchTimeZones(searchText, country);
    return searchText === "" ? [...new Set([value, ...results])] : results;
  }, [searchText, country, value]);

  return (
    <Sheet
      isOpen
      title={t("timeZone.title")}
      isScrollable={false}
      className="h-[520px] gap-2 px-1 pb-0"
      onClose={onClose}
    >
      <SearchField
        label={t("timeZone.search")}
        className="mx-4"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {timeZones.length === 0 && (
          <Text color="muted" className="p-6 text-center">
            {t("timeZone.noResults")}
          </Text>
        )}
        {timeZones.map((timeZone) => (
          <ChoiceRow
            key={timeZone}
            role="radio"
            label={getTimeZoneCity(timeZone)}
            detail={getTimeZoneName(timeZone)}
            isChecked={timeZone === value}
            onPress={() => {
              onClose();
              onChange(timeZone);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
