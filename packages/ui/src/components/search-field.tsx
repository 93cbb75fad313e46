import type { ReactElement } from "react";
import { View } from "react-native";

import { InputBox, type InputProps } from "../internal/fields/input-box";
import { useLabels } from "../internal/labels";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

type SearchFieldProps = Pick<
  InputProps,
  | "autoFocus"
  | "label"
  | "maxLength"
  | "onChangeText"
  | "onSubmitEditing"
  | "placeholder"
  | "ref"
  | "trailing"
  | "value"
>;

/** A search input with a clear button. `label` is also its default placeholder. */
export function SearchField({ trailing, ...props }: SearchFieldProps): ReactElement {
  const labels = useLabels();

  return (
    <InputBox
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
      leading={
        <View className="ps-3">
          <Icon name="search" tone="muted" />
        </View>
      }
      trailing={
        <>
          {props.value !== "" && (
            <IconButton
              icon="x"
              label={labels.clear}
              tone="muted"
              onPress={() => props.onChangeText("")}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
