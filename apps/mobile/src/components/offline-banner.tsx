import { Icon } from "@ridgeboard/ui/components/icon";
import { Text } from "@ridgeboard/ui/components/text";
import type { TFunction } from "i18next";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { type FetchTimeStore, getOldestFetchTime } from "../api/data-age";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export function OfflineBanner({
  fetchTimes,
}: {
  readonly fetchTimes: FetchTimeStore;
}): ReactElement {
  const { t } = useTranslation();
  const fetchedAt = useStore(fetchTimes, getOldestFetchTime);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 4);
    return () => clearInterval(timer);
  }, []);

  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-warning-tint px-4 py-2"
    >
      <Icon name="wifi-off" size={16} tone="warning" />
      <Text variant="label" tone="warning">
        {t("common.offline.title")}
      </Text>
      {fetchedAt !== null && <Text variant="caption">{describeAge(t, now - fetchedAt)}</Text>}
    </View>
  );
}

function describeAge(t: TFunction, ageMs: number): string {
  if (ageMs >= DAY_MS) return t("common.offline.ageDays", { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t("common.offline.ageHours", { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < MINUTE_MS) return t("common.offline.ageUnderMinute");
  return t("common.offline.ageMinutes", { count: Math.floor(ageMs / MINUTE_MS) });
}
