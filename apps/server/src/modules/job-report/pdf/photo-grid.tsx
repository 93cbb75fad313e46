import { Image, View } from "@react-pdf/renderer";
import type { ReactElement, ReactNode } from "react";

import { Grid } from "../../../platform/pdf/grid";
import { COLORS } from "../../../platform/pdf/pdf-theme";
import { Text } from "../../../platform/pdf/text";
import type { ReportPhoto } from "../job-report";
import type { ReportFormat } from "./report-format";

const PHOTO_HEIGHT = 124;

interface PhotoGridProps {
  readonly photos: readonly ReportPhoto[];
  readonly heading?: ReactNode;
  readonly format: ReportFormat;
}

export function PhotoGrid({ photos, heading, format }: PhotoGridProps): ReactElement {
  return (
    <Grid
      heading={heading}
      items={photos}
      rowGap={6}
      renderItem={({ jpeg, caption, createdAt }) => (
        <>
          <View style={{ backgroundColor: COLORS.surface, marginVertical: 3 }}>
            <Image
              src={{ data: Buffer.from(jpeg), format: "jpg" }}
              cache={false}
              style={{ height: PHOTO_HEIGHT, objectFit: "contain" }}
            />
          </View>
          {caption !== "" && <Text size={9}>{caption}</Text>}
          <Text size={8} color={COLORS.muted}>
            {format.formatDateTime(createdAt)}
          </Text>
        </>
      )}
    />
  );
}
