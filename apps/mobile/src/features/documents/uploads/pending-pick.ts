import type { LocalFile } from "../../../device/local-file";
import type { DataScope } from "../../../state/data-scope";
import type { UploadTarget } from "./pending-upload";
import { type AttachmentSource, pickAttachments, takeInterruptedPhotos } from "./pick-attachments";

const DRAFT_NAME = "pending-pick";

interface PendingPick {
  readonly source: AttachmentSource;
  readonly target: UploadTarget;
}

/** Android may destroy the app while the camera is open, so `pick` is stored until it closes. */
export function runPick({ drafts }: DataScope, pick: PendingPick): Promise<LocalFile[]> {
  drafts.setState({ [DRAFT_NAME]: pick });
  return pickAttachments(pick.source).finally(() => drafts.setState({ [DRAFT_NAME]: undefined }));
}

/** Resolves to null unless the previous run of the app ended during `runPick`. */
export async function recoverPick({
  drafts,
}: DataScope): Promise<(PendingPick & { readonly files: LocalFile[] }) | null> {
  const pick = drafts.getState()[DRAFT_NAME] as PendingPick | undefined;
  if (!pick) return null;
  drafts.setState({ [DRAFT_NAME]: undefined });
  return { ...pick, files: await takeInterruptedPhotos() };
}
