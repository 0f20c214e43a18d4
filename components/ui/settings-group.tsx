import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import type { ButtonAction } from "./button";
import { Card } from "./card";
import { Divider } from "./divider";
import { SectionLabel } from "./section-label";
import { Text } from "./text";

type SettingsGroupProps = {
  title?: string;
  action?: ButtonAction;
  footer?: string;
  /** Defaults to an inset that aligns with the labels of rows that have an icon. */
  dividerClassName?: string;
  className?: string;
  children: ReactNode;
};

/** A card of rows with a divider between each pair of children. */
export function SettingsGroup({
  title,
  action,
  footer,
  dividerClassName = "ml-16",
  className,
  children,
}: SettingsGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={joinClassNames("gap-1.5", className)}>
      {title ? <SectionLabel label={title} action={action} /> : null}
      <Card className="overflow-hidden p-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className={dividerClassName} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="muted" className="px-1 pt-0.5">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
