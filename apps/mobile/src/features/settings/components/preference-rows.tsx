import { themeSchema } from "@ridgeboard/domain/accounts/preferences";
import type { IconName } from "@ridgeboard/ui/components/icon";
import { RadioGroup, type RadioOption } from "@ridgeboard/ui/components/radio-group";
import { SettingsRow } from "@ridgeboard/ui/components/settings-row";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { listLanguageOptions } from "../../../i18n/language-options";
import { usePreferences } from "../../../state/use-preferences";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { locale, changePreferences } = usePreferences();
  return (
    <PreferenceRow
      icon="globe"
      title={t("settings.language")}
      options={listLanguageOptions(t)}
      value={locale}
      onChange={(value) => changePreferences({ locale: value })}
    />
  );
}

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const { theme, changePreferences } = usePreferences();
  return (
    <PreferenceRow
      icon="moon"
      title={t("settings.theme")}
      options={themeSchema.options.map((value) => ({
        value,
        label: t(`settings.themes.${value}`),
      }))}
      value={theme}
      onChange={(value) => changePreferences({ theme: value })}
    />
  );
}

interface PreferenceRowProps<Value extends string> {
  readonly icon: IconName;
  readonly title: string;
  readonly options: readonly RadioOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

function PreferenceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function chooseValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup
          label={title}
          isLabelHidden
          options={options}
          value={value}
          onChange={chooseValue}
        />
      </Sheet>
    </>
  );
}
