import type { SetupProgress } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { ProgressBar } from "@ridgeboard/ui/components/progress-bar";
import { Section } from "@ridgeboard/ui/components/section";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openScreen } from "../../../navigation/open-screen";

const SETUP_STEPS = [
  {
    key: "warehouse",
    flag: "hasWarehouse",
    icon: "map-pin",
    path: "/settings/warehouses?create=1",
  },
  { key: "materials", flag: "hasMaterials", icon: "package", path: "/inventory/new" },
  { key: "team", flag: "hasTeam", icon: "users", path: "/settings/people?invite=1" },
] as const;

export function SetupChecklist({ progress }: { readonly progress: SetupProgress }): ReactElement {
  const { t } = useTranslation();
  const doneCount = SETUP_STEPS.filter(({ flag }) => progress[flag]).length;

  return (
    <Section
      title={t("dashboard.setup.title")}
      description={t("dashboard.setup.description")}
      action={
        <Text variant="label" tone="muted">
          {t("dashboard.setup.stepsLeft", { count: SETUP_STEPS.length - doneCount })}
        </Text>
      }
    >
      <ProgressBar label={t("dashboard.setup.progress")} ratio={doneCount / SETUP_STEPS.length} />
      {SETUP_STEPS.map(({ key, flag, icon, path }) =>
        progress[flag] ? (
          <ListRow
            key={key}
            leading={<IconTile icon="check" tone="success" />}
            title={t(`dashboard.setup.${key}.title`)}
            value={t("common.actions.done")}
            valueTone="success"
          />
        ) : (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`dashboard.setup.${key}.title`)}
            subtitle={t(`dashboard.setup.${key}.description`)}
            onPress={() => openScreen(path)}
          />
        ),
      )}
    </Section>
  );
}
