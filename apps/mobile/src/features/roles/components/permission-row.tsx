import { type Permission, isGrantable } from "@ridgeboard/domain/permissions/grid-rules";
import {
  PERMISSION_ACTIONS,
  type PermissionAction,
  type PermissionModule,
  type RoleRights,
  hasPermission,
} from "@ridgeboard/domain/permissions/permissions";
import { Card } from "@ridgeboard/ui/components/card";
import { Checkbox } from "@ridgeboard/ui/components/checkbox";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describePermission } from "../role-presentation";

interface PermissionRowProps {
  readonly module: PermissionModule;
  readonly rights: RoleRights;
  readonly isEditable: boolean;
  readonly onChange: (permission: Permission, isGranted: boolean) => void;
}

/** One module of the permission grid: four columns when wide, four full-width targets on a phone. */
export function PermissionRow({
  module,
  rights,
  isEditable,
  onChange,
}: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const title = t(`people.roles.modules.${module}.title`);

  function renderCell(action: PermissionAction): ReactElement {
    const permission = { module, action };
    const description = describePermission(t, rights, permission);
    return (
      <View key={action} className={isWide ? "flex-1" : undefined}>
        <Checkbox
          label={t(`people.roles.actions.${action}`)}
          description={isWide ? undefined : description}
          isChecked={isGrantable(permission) && hasPermission(rights, module, action)}
          isDisabled={!isEditable || !isGrantable(permission)}
          onChange={(isChecked) => onChange(permission, isChecked)}
        />
        {isWide && description !== undefined && (
          <Text variant="caption" tone="muted" className="px-1">
            {description}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card role="group" aria-label={title} className={isWide ? "flex-row pb-3 pt-1" : undefined}>
      <View className={isWide ? "min-h-12 w-[9rem] self-start justify-center" : undefined}>
        <Text variant="title">{title}</Text>
      </View>
      <View className={isWide ? "flex-1 flex-row gap-4" : "gap-2"}>
        {PERMISSION_ACTIONS.map(renderCell)}
      </View>
    </Card>
  );
}
