import { openURL } from "expo-linking";
import { tokenize } from "linkifyjs";
import type { ReactElement } from "react";

import { Text, type TextProps } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";

/** A customer writes this text, so no other scheme may launch an app or run a script. */
const SAFE_HREF_PATTERN = /^(https?:\/\/|mailto:)/i;

/** Plain text in which web and email addresses can be tapped. */
export function LinkedText({ text, ...textProps }: TextProps & { text: string }): ReactElement {
  return (
    <Text {...textProps}>
      {tokenize(text).map((token, index) => {
        const href = token.toHref("https");
        if (!token.isLink || !SAFE_HREF_PATTERN.test(href)) return token.toString();
        return (
          <Text
            key={index}
            role="link"
            className="underline"
            onPress={() => void openURL(href).catch(showErrorToast)}
          >
            {token.toString()}
          </Text>
        );
      })}
    </Text>
  );
}
