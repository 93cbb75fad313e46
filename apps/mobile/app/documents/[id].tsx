import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { OfflineFrame } from "../../src/components/offline-frame";
import { DocumentViewerScreen } from "../../src/features/documents/document-viewer-screen";

export default function DocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OfflineFrame>
      <DocumentViewerScreen key={id} documentId={id} />
    </OfflineFrame>
  );
}
