import type { DeviceSession } from "@ridgeboard/domain/accounts/session-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { useTranslation } from "react-i18next";

import { WriteButton } from "../../components/write-button";
import { useFormat } from "../../i18n/use-format";

export function useDeviceColumns(
  getDeviceName: (session: DeviceSession) => string,
  onSignOut: (session: DeviceSession) => void,
): Column<DeviceSession>[] {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();

  return [
    { key: "name", title: t("accounts.devices.columns.name"), flex: 1.5, render: getDeviceName },
    {
      key: "createdAt",
      title: t("accounts.devices.columns.createdAt"),
      render: ({ createdAt }) => formatDate(createdAt),
    },
    {
      key: "lastUsedAt",
      title: t("accounts.devices.columns.lastUsedAt"),
      render: ({ isCurrent, lastUsedAt }) =>
        isCurrent ? (
          <Badge tone="success" label={t("accounts.devices.current")} />
        ) : (
          formatDateTime(lastUsedAt)
        ),
    },
    {
      key: "actions",
      title: t("common.fields.actions"),
      align: "end",
      render: (session) =>
        !session.isCurrent && (
          <WriteButton
            variant="dangerGhost"
            size="compact"
            label={t("settings.signOut")}
            aria-label={t("accounts.devices.signOutNamed", { name: getDeviceName(session) })}
            onPress={() => onSignOut(session)}
          />
        ),
    },
  ];
}
