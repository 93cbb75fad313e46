import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { normalizeDocumentName } from "@ridgeboard/domain/documents/document-rules";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { createStore } from "zustand";

import { generateIdempotencyKey } from "../../../api/idempotency-keys";
import { NetworkError } from "../../../api/network-error";
import { uploadFile } from "../../../api/upload-file";
import type { LocalFile } from "../../../device/local-file";
import type { Services } from "../../../state/services";
import { recoverPick, runPick } from "./pending-pick";
import type { PendingUpload, UploadTarget } from "./pending-upload";
import type { AttachmentSource } from "./pick-attachments";
import { prepareAttachment } from "./prepare-attachment";
import {
  deleteStoredUpload,
  restoreUploads,
  storeUploadContent,
  storeUploadRecord,
} from "./upload-storage";

/** `unreadable_image` is not one: the device may hold the only copy of that photo. */
const REFUSAL_CODES = [
  "empty_file",
  "file_too_large",
  "image_too_large",
  "unsupported_file_type",
] as const;

type CompletionListener = () => void;

/**
 * The signed-in user's files that the server does not have yet. Files are prepared and sent one at
 * a time, which bounds memory and suits a weak signal. Only `retryUpload` sends a file again.
 */
export class UploadQueue {
  readonly store = createStore<{ readonly uploads: readonly PendingUpload[] }>(() => ({
    uploads: [],
  }));
  private readonly services: Services;
  private readonly completionListeners = new Set<CompletionListener>();
  /** Completed uploads that no form field has taken yet, by document id. */
  private readonly completedUploads = new Map<string, PendingUpload>();
  private readonly abortControllers = new Map<string, AbortController>();
  private lastPreparation = Promise.resolve();
  private lastTransfer = Promise.resolve();
  private userId: string | null = null;

  constructor(services: Services) {
    this.services = services;
  }

  /** Wipes the previous user's uploads, and restores those of `userId` without sending them. */
  async switchUser(userId: string | null): Promise<void> {
    if (userId === this.userId) return;
    this.userId = userId;
    this.completedUploads.clear();
    await Promise.all(this.store.getState().uploads.map(({ id }) => this.discardUpload(id)));
    if (userId === null) return;

    for (const record of await restoreUploads(userId)) {
      if (this.userId !== userId) await deleteStoredUpload(record);
      else this.appendUpload({ ...record, status: record.jobId ? "failed" : "draft" });
    }
    const pick = await recoverPick(this.services.session.store.getState().scope);
    if (pick) this.addFiles(pick.files, pick.source, pick.target);
  }

  /** Opens the picker of `source`, so call it from a press handler. */
  async pickFiles(source: AttachmentSource, target: UploadTarget): Promise<void> {
    const { scope } = this.services.session.store.getState();
    this.addFiles(await runPick(scope, { source, target }), source, target);
  }

  /** Sends the files that were held under `groupKey` to the job that now exists. */
  submitDraft(groupKey: string, jobId: string): void {
    for (const upload of this.store.getState().uploads) {
      if (upload.groupKey !== groupKey || upload.jobId !== null) continue;
      this.updateUpload(upload.id, { jobId });
      if (upload.status === "draft") this.saveAndSend({ ...upload, jobId });
      if (upload.status === "refused") void this.discardUpload(upload.id);
    }
  }

  retryUpload(id: string): void {
    if (this.findUpload(id)?.status === "failed") this.enqueueTransfer(id);
  }

  async discardUpload(id: string): Promise<void> {
    const upload = this.findUpload(id);
    if (!upload) return;
    this.store.setState(({ uploads }) => ({
      uploads: uploads.filter((other) => other !== upload),
    }));
    this.abortControllers.get(id)?.abort();
    await deleteStoredUpload(upload);
  }

  subscribeToCompletions(listener: CompletionListener): () => void {
    this.completionListeners.add(listener);
    return () => this.completionListeners.delete(listener);
  }

  /** Returns each document id once, also when its upload completed while the caller was unmounted. */
  takeCompletedDocumentIds(isIncluded: (upload: PendingUpload) => boolean): string[] {
    const entries = [...this.completedUploads].filter(([, upload]) => isIncluded(upload));
    const documentIds = entries.map(([documentId]) => documentId);
    for (const documentId of documentIds) this.completedUploads.delete(documentId);
    return documentIds;
  }

  private addFiles(
    files: readonly LocalFile[],
    source: AttachmentSource,
    target: UploadTarget,
  ): void {
    const { company } = this.services.session.store.getState();
    if (!this.userId || !company) return;
    const owner = { userId: this.userId, companyId: company.id };
    for (const file of files) {
      const id = generateIdempotencyKey();
      this.appendUpload({ ...file, ...target, ...owner, id, status: "preparing" });
      this.lastPreparation = this.lastPreparation.then(() => this.prepareUpload(id, source));
    }
  }

  private async prepareUpload(id: string, source: AttachmentSource): Promise<void> {
    const pickedUpload = this.findUpload(id);
    if (!pickedUpload) return;
    try {
      const { uri, name, mimeType } = await prepareAttachment(pickedUpload, source);
      const storedUri = await storeUploadContent(id, uri);
      this.updateUpload(id, {
        uri: storedUri,
        name: normalizeDocumentName(name),
        mimeType,
        status: "draft",
      });
    } catch (error) {
      return this.refuseUpload(pickedUpload, error);
    }
    // The upload may have been discarded, or given its job, in the meantime.
    const upload = this.findUpload(id);
    if (upload) this.saveAndSend(upload);
    else await deleteStoredUpload(pickedUpload);
  }

  private saveAndSend(upload: PendingUpload): void {
    void storeUploadRecord(upload);
    if (upload.jobId !== null) this.enqueueTransfer(upload.id);
  }

  private enqueueTransfer(id: string): void {
    this.updateUpload(id, { status: "waiting", error: undefined });
    this.lastTransfer = this.lastTransfer.then(() => this.transferUpload(id));
  }

  private async transferUpload(id: string): Promise<void> {
    const upload = this.findUpload(id);
    if (!upload?.jobId) return;
    try {
      void this.completeUpload(upload, await this.sendFile(upload, upload.jobId));
    } catch (error) {
      if (REFUSAL_CODES.some((code) => hasErrorCode(error, code)))
        await this.refuseUpload(upload, error);
      else this.updateUpload(id, { status: "failed", error });
    } finally {
      this.abortControllers.delete(id);
    }
  }

  private sendFile(upload: PendingUpload, jobId: string): Promise<JobDocument> {
    const { api, session, connection } = this.services;
    const { id, name, tag, companyId } = upload;
    if (session.store.getState().company?.id !== companyId) throw new NetworkError("cancelled");
    if (!connection.store.getState().isOnline) throw new NetworkError("unreachable");

    const controller = new AbortController();
    this.abortControllers.set(id, controller);
    this.updateUpload(id, { status: "uploading", progress: 0 });
    const input = { params: { id: jobId }, query: { name, tag } };
    return uploadFile(api, documentRoutes.uploadDocument, input, upload, {
      idempotencyKey: id,
      signal: controller.signal,
      onProgress: (progress) => this.updateUpload(id, { progress }),
    });
  }

  /** The row stays until the refetched list shows the document in its place. */
  private async completeUpload(upload: PendingUpload, document: JobDocument): Promise<void> {
    if (upload.groupKey) this.completedUploads.set(document.id, upload);
    for (const listener of this.completionListeners) listener();
    await this.services.invalidateTopics(documentRoutes.uploadDocument.topics);
    await this.discardUpload(upload.id);
  }

  private async refuseUpload(upload: PendingUpload, error: unknown): Promise<void> {
    this.updateUpload(upload.id, { status: "refused", error });
    await deleteStoredUpload(upload);
  }

  private findUpload(id: string): PendingUpload | undefined {
    return this.store.getState().uploads.find((upload) => upload.id === id);
  }

  private appendUpload(upload: PendingUpload): void {
    this.store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  }

  private updateUpload(id: string, changes: Partial<PendingUpload>): void {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }));
  }
}
