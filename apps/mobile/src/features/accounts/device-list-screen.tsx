import { type DeviceSession, sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { PagedList } from "../../components/paged-list";
import { ScreenHeader } from "../../navigation/screen-header";
import { DeviceRow } from "./components/device-row";
import { RevokeSessionDialog } from "./components/revoke-session-dialog";
import { useDeviceColumns } from "./use-device-columns";

export function DeviceListScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useApiList(sessionRoutes.listSessions, { query: {} });
  const [sessionToRevoke, setSessionToRevoke] = useState<DeviceSession | null>(null);

  function getDeviceName(session: DeviceSession): string {
    return session.deviceName ?? t("accounts.devices.unnamedDevice");
  }

  const columns = useDeviceColumns(getDeviceName, setSessionToRevoke);

  return (
    <>
      <ScreenHeader title={t("accounts.devices.title")} />
      <PagedList
        list={list}
        header={<Text tone="muted">{t("accounts.devices.introduction")}</Text>}
        columns={columns}
        renderCard={(session) => (
          <DeviceRow
            session={session}
            name={getDeviceName(session)}
            onSignOut={() => setSessionToRevoke(session)}
          />
        )}
        empty={null}
      />
      {sessionToRevoke && (
        <RevokeSessionDialog
          sessionId={sessionToRevoke.id}
          name={getDeviceName(sessionToRevoke)}
          onClose={() => setSessionToRevoke(null)}
        />
      )}
    </>
  );
}
