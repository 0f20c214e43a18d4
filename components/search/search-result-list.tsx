import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/ui/divider";
import { SectionLabel } from "@/components/ui/section-label";
import { VirtualList } from "@/components/ui/virtual-list";
import { joinClassNames } from "@/lib/class-names";
import type { SearchResult } from "@/lib/search";

import { SearchResultRow } from "./search-result-row";

function getSection(result: SearchResult): "contacts" | "conversations" {
  return result.type === "contact" ? "contacts" : "conversations";
}

type SearchResultListProps = { results: SearchResult[]; footer: ReactElement | null };

/** Keeps the server's order. Each run of results from one section is drawn as a card. */
export function SearchResultList({ results, footer }: SearchResultListProps): ReactElement {
  const { t } = useTranslation("search");

  function renderResult({ item, index }: { item: SearchResult; index: number }): ReactElement {
    const isInSection = (other: SearchResult | undefined): boolean =>
      other !== undefined && getSection(other) === getSection(item);
    const isFirst = !isInSection(results[index - 1]);
    const isLast = !isInSection(results[index + 1]);
    return (
      <View className="px-4">
        {isFirst && (
          <SectionLabel label={t(`sections.${getSection(item)}`)} className="mb-1.5 mt-2.5" />
        )}
        <View
          className={joinClassNames(
            "border-x border-border bg-surface",
            isFirst && "rounded-t-card border-t",
            isLast && "mb-1.5 rounded-b-card border-b",
          )}
        >
          {!isFirst && <Divider className="ml-[68px]" />}
          <SearchResultRow result={item} />
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      data={results}
      keyExtractor={(result) => `${result.type}:${result.id}`}
      getItemType={getSection}
      renderItem={renderResult}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 16 } });
