import { localeSchema } from "@ridgeboard/domain/accounts/preferences";
import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteButton } from "../../../components/write-button";
import { usePreferences } from "../../../state/use-preferences";

/** Offers the starter list in each language, because the crews may not read the admin's. */
export function EmptyChecklist(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const mutation = useApiMutation(checklistRoutes.addStarterItems);
  const otherLocales = localeSchema.options.filter((locale) => locale !== preferences.locale);

  return (
    <View className="w-full max-w-md self-center">
      <EmptyState
        icon="check-square"
        title={t("qc.checklist.emptyTitle")}
        message={t("qc.checklist.emptyMessage")}
      />
      <View className="gap-2">
        {[preferences.locale, ...otherLocales].map((locale) => (
          <WriteButton
            key={locale}
            variant={locale === preferences.locale ? "primary" : "secondary"}
            label={t(`qc.checklist.useStarter.${locale}`)}
            isBusy={mutation.pendingInputs.some(({ body }) => body.locale === locale)}
            onPress={() => void mutation.send({ body: { locale } })}
          />
        ))}
      </View>
    </View>
  );
}
