import { matchesSearch } from "@ridgeboard/domain/text/search";
import { useState, type ReactElement } from "react";

import { PickerTrigger } from "../internal/fields/picker-trigger";
import { useLabels } from "../internal/labels";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import type { FieldTextProps } from "./field";
import { RadioGroup, type RadioOption } from "./radio-group";
import { SearchField } from "./search-field";
import { Sheet } from "./sheet";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
/** Mounting hundreds of rows at once would delay the sheet. */
const OPTIONS_PER_PAGE = 50;

type SelectOption<Value extends string = string> = RadioOption<Value>;

export interface SelectFieldProps<Value extends string> extends FieldTextProps {
  /** Options are searched in memory, so use a searchable DataList for thousands of records. */
  readonly options: readonly SelectOption<Value>[];
  /** A value that matches no option shows the placeholder. */
  readonly value: NoInfer<Value> | "" | null | undefined;
  readonly onChange: (value: Value) => void;
  readonly placeholder?: string;
  readonly isDisabled?: boolean;
}

/** A field that opens its options in a Sheet, with a search field when there are many. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactElement {
  const labels = useLabels();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const [visibleCount, setVisibleCount] = useState(OPTIONS_PER_PAGE);
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matchingOptions =
    query === ""
      ? options
      : options.filter((option) =>
          matchesSearch(`${option.label} ${option.description ?? ""}`, query),
        );

  function closeSheet(): void {
    setIsOpen(false);
    setQuery("");
    setVisibleCount(OPTIONS_PER_PAGE);
  }

  function selectValue(selectedValue: Value): void {
    closeSheet();
    onChange(selectedValue);
  }

  return (
    <>
      <PickerTrigger
        {...props}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={props.label}
        onClose={closeSheet}
        toolbar={
          hasSearch && <SearchField label={labels.search} value={query} onChangeText={setQuery} />
        }
      >
        {matchingOptions.length === 0 ? (
          <EmptyState icon="search" tone="neutral" title={labels.noResults} />
        ) : (
          <RadioGroup
            label={props.label}
            isLabelHidden
            options={matchingOptions.slice(0, visibleCount)}
            value={value}
            onChange={selectValue}
          />
        )}
        {matchingOptions.length > visibleCount && (
          <Button
            variant="secondary"
            label={labels.showMore}
            onPress={() => setVisibleCount(visibleCount + OPTIONS_PER_PAGE)}
          />
        )}
      </Sheet>
    </>
  );
}
