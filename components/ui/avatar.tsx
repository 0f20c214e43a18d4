import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";
import { getInitials } from "@/lib/format/name";

import { Icon } from "./icon";
import { Text } from "./text";
import { TONES, type Tone } from "./tones";

const AVATAR_TONES: Tone[] = ["primary", "success", "violet", "warning", "cyan"];
const MIN_SIZE_FOR_TWO_INITIALS = 32;

function getAvatarTone(colorKey: string): Tone {
  const hash = [...colorKey].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? "primary";
}

export type AvatarPerson = {
  /** Without a name that has letters, the avatar shows a person icon. */
  name?: string | null;
  /** A stable value that selects the tint: a user id, a contact id or an E.164 number. */
  colorKey: string;
};

type AvatarProps = AvatarPerson & { size?: number; presence?: "available" | "away" };

export function Avatar({ name, colorKey, size = 48, presence }: AvatarProps): ReactElement {
  const tone = TONES[getAvatarTone(colorKey)];
  const initials = getInitials(name ?? "", size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2);
  const fontSize = Math.max(11, Math.round(size * 0.35));

  return (
    // The opaque base keeps the initials' contrast on a selected or tinted row.
    <View aria-hidden className="rounded-full bg-surface" style={{ width: size, height: size }}>
      <View
        className={joinClassNames(
          "flex-1 items-center justify-center rounded-full",
          tone.tintClassName,
        )}
      >
        {initials ? (
          <Text
            allowFontScaling={false}
            weight="semibold"
            color={tone.color}
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={size / 2} color={tone.color} />
        )}
      </View>
      {presence && (
        <View
          className={joinClassNames(
            "absolute -bottom-px -right-px size-3.5 rounded-full border-2 border-surface",
            presence === "available" ? "bg-success" : "bg-warning",
          )}
        />
      )}
    </View>
  );
}

/** Overlaps the first two of `people`. One person gets a plain avatar. */
export function GroupAvatar({
  people,
  size = 48,
}: {
  people: AvatarPerson[];
  size?: number;
}): ReactElement {
  const [firstPerson = { colorKey: "" }, secondPerson] = people;
  if (!secondPerson) return <Avatar {...firstPerson} size={size} />;

  const personSize = Math.round(size * 0.64);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Avatar {...firstPerson} size={personSize} />
      <View className="absolute -bottom-0.5 -right-0.5 rounded-full bg-surface p-0.5">
        <Avatar {...secondPerson} size={personSize} />
      </View>
    </View>
  );
}
