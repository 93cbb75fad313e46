import { removePhoneSeparators } from "@ridgeboard/domain/jobs/job-fields";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Button } from "@ridgeboard/ui/components/button";
import { Icon, type IconName } from "@ridgeboard/ui/components/icon";
import { Text } from "@ridgeboard/ui/components/text";
import { useToast } from "@ridgeboard/ui/components/toast";
import { openURL } from "expo-linking";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";

interface JobFactsProps {
  readonly job: Job;
  /** For a screen that has no Team tab. */
  readonly showsTeam?: boolean;
}

/** The site, date, warehouses and customer of a job, one line each. */
export function JobFacts({ job, showsTeam = false }: JobFactsProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatCalendarDate, isolateText } = useFormat();
  const joinNames = (names: readonly string[]): string =>
    names.map(isolateText).join(t("common.separator"));

  function callCustomer(): void {
    openURL(`tel:${removePhoneSeparators(job.customerPhone)}`).catch(() =>
      toast.show({ tone: "warning", message: t("jobs.detail.cannotCall") }),
    );
  }

  return (
    <View className="gap-2">
      <Fact icon="map-pin" text={job.address} />
      <Fact
        icon="calendar"
        text={t("jobs.detail.plannedStart", { date: formatCalendarDate(job.plannedStart) })}
      />
      <Fact icon="package" text={joinNames(job.warehouses.map(({ name }) => name))} />
      {showsTeam && job.members.length > 0 && (
        <Fact icon="users" text={joinNames(job.members.map(({ displayName }) => displayName))} />
      )}
      <Fact icon="user" text={job.customerName}>
        {job.customerPhone !== "" && (
          <Button
            variant="ghost"
            size="compact"
            icon="phone"
            label={isolateText(job.customerPhone)}
            aria-label={t("jobs.detail.call", { name: job.customerName, phone: job.customerPhone })}
            className="-mx-3 -my-2 gap-3"
            onPress={callCustomer}
          />
        )}
      </Fact>
    </View>
  );
}

interface FactProps {
  readonly icon: IconName;
  readonly text: string;
  readonly children?: ReactNode;
}

function Fact({ icon, text, children }: FactProps): ReactElement {
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
      <View className="shrink flex-row items-center gap-3">
        <Icon name={icon} size={18} tone="muted" />
        <Text selectable>{text}</Text>
      </View>
      {children}
    </View>
  );
}
