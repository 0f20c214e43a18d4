import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import { Card } from "./card";

const LINE_WIDTH_CLASS_NAMES = ["w-2/5", "w-3/5", "w-1/2"];

/** A placeholder block; `className` gives its size. */
export function Skeleton({ className, ...viewProps }: ViewProps): ReactElement {
  return <View className={joinClassNames("rounded-badge bg-fill", className)} {...viewProps} />;
}

/** Announces a group of placeholder blocks as one loading indicator. */
export function SkeletonGroup({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation("ui");
  return (
    <View accessible role="progressbar" aria-label={t("loading")} className={className}>
      {children}
    </View>
  );
}

type SkeletonRowsProps = { rowCount?: number; avatarSize?: number; className?: string };

export function SkeletonRows({
  rowCount = 6,
  avatarSize = 48,
  className,
}: SkeletonRowsProps): ReactElement {
  return (
    <SkeletonGroup className={joinClassNames("overflow-hidden", className)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-5 py-3.5">
          <Skeleton className="rounded-full" style={{ width: avatarSize, height: avatarSize }} />
          <View className="flex-1 gap-2.5">
            <Skeleton
              className={joinClassNames(
                "h-3.5",
                LINE_WIDTH_CLASS_NAMES[index % LINE_WIDTH_CLASS_NAMES.length],
              )}
            />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder of a `SettingsGroup`. */
export function SettingsGroupSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <View className="gap-3 pt-1.5">
      <Skeleton className="mx-1 h-3 w-24" />
      <Card className="p-0">
        <SkeletonRows rowCount={rowCount} avatarSize={36} className="-mx-1" />
      </Card>
    </View>
  );
}
