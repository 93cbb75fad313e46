import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import { MAX_LABEL_COUNT } from "@ridgeboard/domain/labels/label-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { ChoiceRow } from "@ridgeboard/ui/components/choice-row";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "../../components/paged-list";
import { PermissionGate } from "../../components/permission-gate";
import { WriteButton } from "../../components/write-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { NothingToLabel } from "./components/nothing-to-label";
import { PrintLabelsDialog } from "./components/print-labels-dialog";
import { getIdentifier, LABEL_SOURCES, type LabelType } from "./label-sources";
import { useLabelColumns } from "./use-label-columns";
import { useLabelsController } from "./use-labels-controller";

interface LabelsScreenProps {
  readonly type: LabelType;
}

export function LabelsScreen({ type }: LabelsScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t("labels.title")} />
      <PermissionGate route={LABEL_SOURCES[type].printRoute}>
        <LabelSelection type={type} />
      </PermissionGate>
    </>
  );
}

function LabelSelection({ type }: LabelsScreenProps): ReactElement {
  const { t } = useTranslation();
  const controller = useLabelsController(type);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { selectedIds, toggleSelection } = controller;
  const columns = useLabelColumns(type, selectedIds, toggleSelection);
  const showsSelection = Boolean(controller.list.data?.length) || selectedIds.length > 0;

  const header = (
    <>
      <SearchField
        label={t(`labels.search.${type}`)}
        maxLength={MAX_SEARCH_LENGTH}
        value={controller.searchText}
        onChangeText={controller.setSearchText}
      />
      {showsSelection && (
        <View className="flex-row flex-wrap items-center">
          <Text variant="label" tone="muted" className="grow" aria-live="polite">
            {t("labels.selectedCount", { count: selectedIds.length })}
          </Text>
          {selectedIds.length > 0 && (
            <Button
              variant="ghost"
              size="compact"
              label={t("labels.clearSelection")}
              onPress={controller.clearSelection}
            />
          )}
          <WriteButton
            variant="ghost"
            size="compact"
            label={t("labels.selectAll")}
            isBusy={controller.isSelectingAll}
            onPress={controller.selectAll}
          />
        </View>
      )}
      {selectedIds.length === MAX_LABEL_COUNT && (
        <Banner tone="warning" message={t("labels.limitReached", { max: MAX_LABEL_COUNT })} />
      )}
    </>
  );

  return (
    <>
      <PagedList
        list={controller.list}
        isFiltered={controller.isFiltered}
        header={header}
        columns={columns}
        width="readable"
        renderCard={(item) => (
          <ChoiceRow
            kind="checkbox"
            label={item.name}
            description={getIdentifier(item)}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => toggleSelection(item.id)}
          />
        )}
        empty={<NothingToLabel type={type} />}
        footer={
          showsSelection && (
            <WriteButton
              icon="printer"
              label={t("labels.title")}
              isDisabled={selectedIds.length === 0}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      />
      {isDialogOpen && (
        <PrintLabelsDialog type={type} ids={selectedIds} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
