import type { IconName } from "@ridgeboard/ui/components/icon";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ScreenHeader } from "../../../navigation/screen-header";

interface SignedOutPageProps {
  readonly title: string;
  readonly icon: IconName;
  readonly introduction: string;
  readonly children: ReactNode;
}

export function SignedOutPage({
  title,
  icon,
  introduction,
  children,
}: SignedOutPageProps): ReactElement {
  return (
    <Screen width="narrow">
      <ScreenHeader title={title} />
      <View className="items-center gap-4">
        <IconTile icon={icon} size="large" />
        <Text align="center">{introduction}</Text>
      </View>
      {children}
    </Screen>
  );
}
