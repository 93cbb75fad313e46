import type { DateRange } from "@ridgeboard/domain/reports/date-range";
import type { Overview } from "@ridgeboard/domain/reports/report-routes";
import { Card } from "@ridgeboard/ui/components/card";
import { Text } from "@ridgeboard/ui/components/text";
import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

export interface OverviewProps {
  readonly overview: Overview;
}

export interface RangedOverviewProps extends OverviewProps {
  readonly range: DateRange;
}

interface ReportCardProps {
  readonly title: string;
  readonly description: string;
  readonly action?: ReactNode;
  readonly children: ReactNode;
}

export function ReportCard({
  title,
  description,
  action,
  children,
}: ReportCardProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="grow">
      <Card className="grow gap-4">
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Text variant="title">{title}</Text>
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          </View>
          {action}
        </View>
        {children}
      </Card>
    </View>
  );
}

/** Puts its cards side by side where they fit, and stacks them on a phone. */
export function CardRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (card) => (
        <View className="max-w-full grow basis-[18rem]">{card}</View>
      ))}
    </View>
  );
}

export function CardMessage({ message }: { readonly message: string }): ReactElement {
  return (
    <View className="min-h-32 grow justify-center rounded-lg bg-surface p-4">
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}
