import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { isPhoto } from "@ridgeboard/domain/documents/document-rules";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Spinner } from "@ridgeboard/ui/components/spinner";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { QueryPlaceholder } from "../../components/query-state";
import { useFormat } from "../../i18n/use-format";
import { ScreenHeader } from "../../navigation/screen-header";
import { PhotoDetailsBar } from "./components/photo-details-bar";
import { PhotoViewer } from "./components/photo-viewer";
import { describeUploader } from "./document-presentation";
import { useOpenPdf } from "./use-open-pdf";

export function DocumentViewerScreen({
  documentId,
}: {
  readonly documentId: string;
}): ReactElement {
  const { t } = useTranslation();
  // Uncached, so that each visit gets a newly signed URL.
  const query = useApiQuery(
    documentRoutes.getDocument,
    { params: { id: documentId } },
    { isCached: false },
  );

  return (
    <>
      <ScreenHeader title={query.data?.name ?? t("documents.viewer.title")} />
      <ViewerContent query={query} />
    </>
  );
}

function ViewerContent({ query }: { readonly query: QueryStatus<JobDocument> }): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  const document = query.data;

  async function reloadPhoto(): Promise<void> {
    await query.refetch();
    setAttemptCount(attemptCount + 1);
  }

  if (!document) {
    return (
      <View className="flex-1 justify-center">
        <QueryPlaceholder query={query} skeleton={<Spinner size="large" />} />
      </View>
    );
  }
  if (!isPhoto(document)) return <PdfPrompt pdf={document} />;
  return (
    <>
      <PhotoViewer
        key={attemptCount}
        photo={document}
        isRetrying={query.isFetching}
        onRetry={() => void reloadPhoto()}
      />
      <PhotoDetailsBar photo={document} />
    </>
  );
}

/** Reached by a link only. A browser opens a new tab only after a press. */
function PdfPrompt({ pdf }: { readonly pdf: JobDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOpening, openPdf } = useOpenPdf(pdf.id);
  return (
    <Screen>
      <EmptyState
        icon="file-text"
        title={pdf.name}
        message={describeUploader(t, format, pdf)}
        action={{
          label: t("documents.viewer.openPdf"),
          isBusy: isOpening,
          onPress: () => void openPdf(),
        }}
      />
    </Screen>
  );
}
