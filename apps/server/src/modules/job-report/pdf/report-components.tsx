import { View } from "@react-pdf/renderer";
import type { ReactElement, ReactNode } from "react";

import { COLORS, type Tone, TONES } from "../../../platform/pdf/pdf-theme";
import { Row } from "../../../platform/pdf/row";
import { Text } from "../../../platform/pdf/text";

/** Points of content that must follow a heading on its page. */
const MIN_PRESENCE_AHEAD = 70;

export function SectionTitle({ children }: { readonly children: string }): ReactElement {
  return (
    <View
      style={{ marginTop: 22, marginBottom: 6 }}
      wrap={false}
      minPresenceAhead={MIN_PRESENCE_AHEAD}
    >
      <Text font="title" size={13}>
        {children}
      </Text>
    </View>
  );
}

export function Badge({
  tone,
  label,
}: {
  readonly tone: Tone;
  readonly label: string;
}): ReactElement {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: 8,
        paddingHorizontal: 8,
        paddingTop: 1.5,
        minHeight: 16,
      }}
    >
      <Text font="strong" size={9} color={color}>
        {label}
      </Text>
    </View>
  );
}

interface EntryHeaderProps {
  readonly badge?: ReactNode;
  readonly authorName: string;
  readonly time: string;
}

/** The first line of a review or a note. */
export function EntryHeader({ badge, authorName, time }: EntryHeaderProps): ReactElement {
  return (
    <View
      style={{ marginTop: 6, borderTop: `0.5 solid ${COLORS.border}` }}
      wrap={false}
      minPresenceAhead={30}
    >
      <Row style={{ gap: 8, alignItems: "center", paddingTop: 8, paddingBottom: 4 }}>
        {badge}
        <Text font="strong" style={{ flex: 1 }}>
          {authorName}
        </Text>
        <Text size={9} color={COLORS.muted}>
          {time}
        </Text>
      </Row>
    </View>
  );
}

/** A user's multiline text. Each paragraph takes its own direction. */
export function Paragraphs({
  text,
  color,
}: {
  readonly text: string;
  readonly color?: string;
}): ReactNode {
  return text
    .split(/[\r\n]+/)
    .filter(Boolean)
    .map((paragraph, index) => (
      <View key={index} wrap={false}>
        <Text color={color}>{paragraph}</Text>
      </View>
    ));
}
