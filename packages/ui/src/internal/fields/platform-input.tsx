import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  useContext,
  useState,
  type ComponentPropsWithRef,
  type ComponentType,
  type ReactElement,
} from "react";
import { TextInput } from "react-native";

import { OverlayKindContext } from "../overlays/overlay-stack";

type PlatformInputProps = ComponentPropsWithRef<typeof TextInput>;

// A sheet moves above the keyboard only for its own input, which forwards its ref to a TextInput.
const SheetInput = BottomSheetTextInput as ComponentType<PlatformInputProps>;

export function PlatformInput(props: PlatformInputProps): ReactElement {
  const isInOverlay = useContext(OverlayKindContext) !== null;
  return isInOverlay ? <OverlayInput {...props} /> : <TextInput {...props} />;
}

/**
 * Props reach an overlay's content one commit late. A controlled TextInput would revert each
 * keystroke during that commit and lose the caret position, so the typed text is held here.
 */
function OverlayInput({ value, onChangeText, ...props }: PlatformInputProps): ReactElement {
  const Input = useContext(OverlayKindContext) === "sheet" ? SheetInput : TextInput;
  const [draft, setDraft] = useState({ sourceValue: value, text: value });
  if (draft.sourceValue !== value) setDraft({ sourceValue: value, text: value });

  function handleChangeText(text: string): void {
    setDraft({ sourceValue: value, text });
    onChangeText?.(text);
  }

  return <Input {...props} value={draft.text} onChangeText={handleChangeText} />;
}
