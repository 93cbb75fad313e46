import { Button } from "@ridgeboard/ui/components/button";
import { SettingsGroup } from "@ridgeboard/ui/components/settings-group";
import { SettingsRow } from "@ridgeboard/ui/components/settings-row";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { InventoryAction } from "../use-inventory-actions";

interface InventoryActionsMenuProps {
  readonly actions: readonly InventoryAction[];
}

export function InventoryActionsMenu({ actions }: InventoryActionsMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;

  function runAction(action: InventoryAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <Button
        variant="ghost"
        size="compact"
        label={t("inventory.list.actions")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("inventory.list.actions")} onClose={() => setIsOpen(false)}>
        <SettingsGroup>
          {actions.map((action) => (
            <SettingsRow key={action.title} {...action} onPress={() => runAction(action)} />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
