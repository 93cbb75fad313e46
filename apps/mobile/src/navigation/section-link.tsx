import { Icon } from "@ridgeboard/ui/components/icon";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { MouseEvent, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { Section } from "./sections";

const LINK_CLASSES =
  "flex min-h-12 items-center rounded-xl outline-accent-text -outline-offset-2 focus-visible:outline-2 active:bg-pressed";

/** The width that the bottom bar's five labels need at the default text size. */
const BOTTOM_BAR_MIN_WIDTH = 312;

interface SectionLinkProps {
  readonly section: Section;
  readonly isCurrent: boolean;
  readonly onOpen: (section: Section) => void;
}

/** An item of the web tab bar. It is an anchor, so it can also be opened in a new browser tab. */
export function SectionLink({ section, isCurrent, onOpen }: SectionLinkProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const tone = isCurrent ? "accent" : "muted";
  const layoutClasses = isWide
    ? `gap-3 px-3 ${isCurrent ? "bg-accent-tint" : "hover:bg-pressed"}`
    : "min-w-0 flex-1 flex-col gap-0.5 pb-1.5 pt-2";

  function handleClick(event: MouseEvent): void {
    if (event.metaKey || event.ctrlKey || event.shiftKey) return;
    event.preventDefault();
    onOpen(section);
  }

  return (
    <a
      href={section.path}
      aria-current={isCurrent ? "page" : undefined}
      className={`${LINK_CLASSES} ${layoutClasses}`}
      onClick={handleClick}
    >
      <Icon name={section.icon} size={isWide ? 20 : 22} tone={tone} />
      <Text
        variant={isWide ? "strong" : "badge"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={isWide ? undefined : Math.max(1, width / BOTTOM_BAR_MIN_WIDTH)}
      >
        {t(`common.navigation.${section.name}`)}
      </Text>
    </a>
  );
}
