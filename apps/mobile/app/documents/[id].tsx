import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DocumentViewerScreen } from "../../src/features/documents/document-viewer-screen";

export default function DocumentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentViewerScreen key={id} documentId={id} />;
}
