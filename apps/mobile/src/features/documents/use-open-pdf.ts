import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { openBrowser } from "../../device/open-browser";
import { getErrorText } from "../../i18n/error-text";
import { useServices } from "../../state/services-context";

interface PdfOpener {
  readonly isOpening: boolean;
  readonly openPdf: () => Promise<void>;
}

/** Opens a PDF in the system's viewer, with a URL that is signed at each attempt. */
export function useOpenPdf(documentId: string): PdfOpener {
  const { t } = useTranslation();
  const { api } = useServices();
  const toast = useToast();
  const [isOpening, setIsOpening] = useState(false);

  function showFailure(message: string, retry: () => Promise<void>): null {
    const action = { label: t("common.actions.retry"), onPress: () => void retry() };
    toast.show({ tone: "danger", message, action });
    return null;
  }

  async function openPdf(): Promise<void> {
    if (isOpening) return;
    const isOpened = await openBrowser(() => {
      setIsOpening(true);
      return api
        .send(documentRoutes.getDocument, { params: { id: documentId } })
        .then(({ url }) => url)
        .catch((error) => showFailure(getErrorText(t, error), openPdf))
        .finally(() => setIsOpening(false));
    });
    if (!isOpened) showFailure(t("documents.viewer.openFailed"), openPdf);
  }

  return { isOpening, openPdf };
}
