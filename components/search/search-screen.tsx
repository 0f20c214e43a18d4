import { useLocalSearchParams, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { DateRangeSheet } from "@/components/ui/date-range-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { FieldError } from "@/components/ui/field-error";
import { MessageScrollView } from "@/components/ui/message-scroll-view";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonRows } from "@/components/ui/skeleton";
import { TabHeader } from "@/components/ui/tab-header";
import { Text } from "@/components/ui/text";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { getErrorMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { getRecentDateRange, type DateRange } from "@/lib/format/calendar";
import { formatDateRange } from "@/lib/format/date";
import { useSearch } from "@/lib/search";

import { SearchResultList } from "./search-result-list";

const MAX_QUERY_LENGTH = 200;
const INITIAL_RANGE_DAY_COUNT = 30;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation("search");
  const router = useRouter();
  const colors = useThemeColors();
  const { timezone } = useWorkspace();
  const { q: initialText = "" } = useLocalSearchParams<{ q?: string }>();
  const [text, setText] = useState(initialText);
  const [range, setRange] = useState<DateRange | null>(null);
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const searchText = useDebouncedValue(text.trim());
  const searchQuery = useSearch(searchText, range);
  const resultCount = searchQuery.data?.length ?? 0;

  const footer = searchQuery.hasNextPage ? (
    <View className="gap-2 px-4 pt-2">
      <FieldError
        message={searchQuery.isFetchNextPageError ? getErrorMessage(searchQuery.error) : null}
      />
      <Button
        label={t("showMore")}
        variant="secondary"
        isLoading={searchQuery.isFetchingNextPage}
        onPress={() => void searchQuery.fetchNextPage()}
      />
    </View>
  ) : null;

  const noResults = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t("empty.title")}
      message={t(range ? "empty.messageWithRange" : "empty.message", { text: searchText })}
      secondaryAction={
        range ? { label: t("empty.clearRange"), onPress: () => setRange(null) } : undefined
      }
    />
  );

  return (
    <Screen header={<TabHeader title={t("title")} />} hasBottomInset={false}>
      <View className="gap-2.5 px-4 pb-1">
        <SearchField
          label={t("label")}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          // Keeps the search in the URL, so that a browser's reload and back button restore it.
          onBlur={() => router.setParams({ q: text.trim() })}
        />
        <View className="flex-row items-center justify-between gap-3">
          <View className="shrink">
            <Chip
              icon="calendar"
              label={range ? formatDateRange(range.from, range.to) : t("anyTime")}
              isSelected={range !== null}
              onPress={() => setIsChoosingRange(true)}
              onRemove={range ? () => setRange(null) : undefined}
            />
          </View>
          {searchQuery.isPlaceholderData && (
            <ActivityIndicator aria-label={t("searching")} size="small" color={colors.muted} />
          )}
          {!searchQuery.isPlaceholderData && resultCount > 0 && (
            <Text aria-live="polite" variant="secondary" color="muted">
              {t(searchQuery.hasNextPage ? "partialResultCount" : "resultCount", {
                count: resultCount,
              })}
            </Text>
          )}
        </View>
      </View>
      {searchText === "" ? (
        <MessageScrollView>
          <EmptyState icon="search" title={t("intro.title")} message={t("intro.message")} />
        </MessageScrollView>
      ) : (
        <QueryState
          query={searchQuery}
          skeleton={
            <Card className="mx-4 mt-10 p-0">
              <SkeletonRows rowCount={4} avatarSize={40} />
            </Card>
          }
          isScrollable
          isEmpty={(results) => results.length === 0}
          empty={noResults}
        >
          {/* The key returns the list to its top for a new search. */}
          {(results) => (
            <SearchResultList
              key={JSON.stringify([searchText, range])}
              results={results}
              footer={footer}
            />
          )}
        </QueryState>
      )}
      {isChoosingRange && (
        <DateRangeSheet
          initialRange={range ?? getRecentDateRange(INITIAL_RANGE_DAY_COUNT, timezone)}
          timeZone={timezone}
          onApply={setRange}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Screen>
  );
}
