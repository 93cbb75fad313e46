import type { IconName } from "@ridgeboard/ui/components/icon";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { SettingsGroup } from "@ridgeboard/ui/components/settings-group";
import { SettingsRow } from "@ridgeboard/ui/components/settings-row";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

export interface MenuAction {
  readonly label: string;
  readonly description?: string;
  readonly icon: IconName;
  readonly isVisible: boolean;
  readonly isDestructive?: boolean;
  /** Set by `getWriteProps` for an action that needs the server. */
  readonly isUnavailable?: boolean;
  readonly onPress: () => void;
}

interface ActionsMenuProps {
  readonly actions: readonly MenuAction[];
}

/** A header button that lists a screen's less frequent actions in a sheet. */
export function ActionsMenu({ actions }: ActionsMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const visibleActions = actions.filter((action) => action.isVisible);
  if (visibleActions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t("common.actions.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("common.actions.moreActions")}
        onClose={() => setIsOpen(false)}
      >
        <SettingsGroup>
          {visibleActions.map(
            ({ label, description, icon, isDestructive, isUnavailable, onPress }) => (
              <SettingsRow
                key={label}
                title={label}
                description={description}
                icon={icon}
                tone={isDestructive ? "danger" : "neutral"}
                isUnavailable={isUnavailable}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ),
          )}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
