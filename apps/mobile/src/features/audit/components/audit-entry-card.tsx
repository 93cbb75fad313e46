import type { AuditEntry } from "@ridgeboard/domain/people/audit-routes";
import type { Permission } from "@ridgeboard/domain/permissions/grid-rules";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Card } from "@ridgeboard/ui/components/card";
import { Text } from "@ridgeboard/ui/components/text";
import type { Tone } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { usePreferences } from "../../../state/use-preferences";
import { useCompany } from "../../../state/use-session";
import { getPermissionName } from "../../roles";
import { describeAuditEntry } from "../audit-presentation";

interface AuditEntryProps {
  readonly entry: AuditEntry;
}

export function AuditEntryCard({ entry }: AuditEntryProps): ReactElement {
  const { formatDateTime } = useFormat();

  return (
    <Card className="flex-row items-start gap-3">
      <Avatar name={entry.actorName} size="small" />
      <View className="flex-1 gap-1">
        <AuditEntryDescription entry={entry} />
        <Text variant="caption" tone="muted">
          {formatDateTime(entry.at)}
        </Text>
      </View>
    </Card>
  );
}

export function AuditEntryDescription({ entry }: AuditEntryProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { currency } = useCompany();

  return (
    <View className="gap-1">
      <Text>{describeAuditEntry({ t, locale, currency }, entry)}</Text>
      {"granted" in entry.payload && (
        <>
          <PermissionBadges
            label={t("people.audit.granted")}
            tone="success"
            permissions={entry.payload.granted}
          />
          <PermissionBadges
            label={t("people.audit.revoked")}
            tone="danger"
            permissions={entry.payload.revoked}
          />
        </>
      )}
    </View>
  );
}

interface PermissionBadgesProps {
  readonly label: string;
  readonly tone: Tone;
  readonly permissions: readonly Permission[];
}

function PermissionBadges({
  label,
  tone,
  permissions,
}: PermissionBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  if (permissions.length === 0) return null;
  const names = permissions.map((permission) => getPermissionName(t, permission));
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {names.map((name) => (
        <Badge key={name} tone={tone} label={name} />
      ))}
    </View>
  );
}
