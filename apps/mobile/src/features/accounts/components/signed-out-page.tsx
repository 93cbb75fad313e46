import type { IconName } from "@ridgeboard/ui/components/icon";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { SignedOutFrame } from "./signed-out-frame";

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
  const isWide = useIsWide();
  return (
    <SignedOutFrame title={title}>
      {isWide ? (
        <Text tone="muted">{introduction}</Text>
      ) : (
        <View className="items-center gap-4">
          <IconTile icon={icon} size="large" />
          <Text align="center">{introduction}</Text>
        </View>
      )}
      {children}
    </SignedOutFrame>
  );
}
