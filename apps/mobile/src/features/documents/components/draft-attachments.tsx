import type { PhotoTag } from "@ridgeboard/domain/documents/document-schemas";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { DraftUploads } from "../uploads/use-uploads";
import { AttachmentButtons } from "./attachment-buttons";
import { UploadList } from "./upload-list";

interface DraftAttachmentsProps {
  readonly draft: DraftUploads;
  readonly tag: PhotoTag;
}

export function DraftAttachments({ draft, tag }: DraftAttachmentsProps): ReactElement {
  return (
    <View className="gap-4">
      <AttachmentButtons target={{ jobId: null, groupKey: draft.groupKey, tag }} />
      <UploadList uploads={draft.uploads} />
    </View>
  );
}
