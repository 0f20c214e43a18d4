import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "@/components/ui/choice-row";
import { SettingsGroup } from "@/components/ui/settings-group";
import type { Member } from "@/lib/members";

const ROLES = [
  { role: "member", icon: "person", tone: "success" },
  { role: "admin", icon: "shield", tone: "primary" },
] as const;

interface RoleChoicesProps {
  value: Member["role"];
  onChange: (role: Member["role"]) => void;
}

export function RoleChoices({ value, onChange }: RoleChoicesProps): ReactNode {
  const { t } = useTranslation("team");
  return (
    <SettingsGroup title={t("role")}>
      {ROLES.map(({ role, icon, tone }) => (
        <ChoiceRow
          key={role}
          role="radio"
          icon={icon}
          tone={tone}
          label={t(`roles.${role}.label`)}
          detail={t(`roles.${role}.detail`)}
          isChecked={role === value}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </SettingsGroup>
  );
}
