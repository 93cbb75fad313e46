import type { DeviceSession } from "@ridgeboard/domain/accounts/session-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WriteIconButton } from "../../../components/write-button";
import { useFormat } from "../../../i18n/use-format";

interface DeviceRowProps {
  readonly session: DeviceSession;
  readonly name: string;
  readonly onSignOut: () => void;
}

export function DeviceRow({ session, name, onSignOut }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const { isCurrent, isBrowser, createdAt, lastUsedAt } = session;

  return (
    <ListRow
      title={name}
      subtitle={t("accounts.devices.signedInAt", { date: formatDate(createdAt) })}
      leading={<IconTile icon={isBrowser ? "monitor" : "smartphone"} />}
      badges={isCurrent && <Badge tone="success" label={t("accounts.devices.current")} />}
      actions={
        !isCurrent && (
          <WriteIconButton
            icon="log-out"
            tone="danger"
            label={t("accounts.devices.signOutNamed", { name })}
            onPress={onSignOut}
          />
        )
      }
    >
      {!isCurrent && (
        <Text variant="caption" tone="muted">
          {t("accounts.devices.lastActiveAt", { date: formatDateTime(lastUsedAt) })}
        </Text>
      )}
    </ListRow>
  );
}
