import type { ReactElement } from "react";
import { Switch, View } from "react-native";

/** The platform's switch as a picture: the row around it takes the press and the role. */
export function SwitchIndicator({ isChecked }: { readonly isChecked: boolean }): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch
        value={isChecked}
        thumbColorClassName="accent-on-fill"
        trackColorOnClassName="accent-accent"
        trackColorOffClassName="accent-control"
      />
    </View>
  );
}
