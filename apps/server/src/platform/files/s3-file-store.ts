import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import type { Readable } from "node:stream";

import { NoSuchKey, NotFound, S3 } from "@aws-sdk/client-s3";

import { type FileStore, throwStorageError } from "./file-store";

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;

interface S3Options {
  readonly endpoint: string;
  readonly region: string;
  readonly bucket: string;
  readonly accessKeyId: string;
  readonly secretAccessKey: string;
  readonly forcePathStyle: boolean;
}

export function createS3FileStore(options: S3Options): FileStore {
  const client = createS3Client(options);
  const locateObject = (key: string): { Bucket: string; Key: string } => ({
    Bucket: options.bucket,
    Key: key,
  });

  return {
    async writeFile(key, sourcePath) {
      const { size } = await stat(sourcePath);
      const body = createReadStream(sourcePath);
      await client
        .putObject({ ...locateObject(key), Body: body, ContentLength: size })
        .catch(throwStorageError)
        .finally(() => body.destroy());
    },
    openFile: (key, range) =>
      client
        .getObject({ ...locateObject(key), Range: range && `bytes=${range.start}-${range.end}` })
        .then(
          (object) => object.Body as Readable,
          (error) => (error instanceof NoSuchKey ? null : throwStorageError(error)),
        ),
    hasFile: (key) =>
      client.headObject(locateObject(key)).then(
        () => true,
        (error) => (error instanceof NotFound ? false : throwStorageError(error)),
      ),
    async deleteFile(key) {
      await client.deleteObject(locateObject(key)).catch(throwStorageError);
    },
    close: () => client.destroy(),
  };
}

/** With credentials, region and defaultsMode given, the SDK never queries instance metadata. */
export function createS3Client(options: S3Options): S3 {
  return new S3({
    endpoint: options.endpoint,
    region: options.region,
    credentials: { accessKeyId: options.accessKeyId, secretAccessKey: options.secretAccessKey },
    defaultsMode: "standard",
    forcePathStyle: options.forcePathStyle,
    // Several S3-compatible stores reject the trailing checksums that the SDK adds by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      // A slow download holds its socket, so the default limit of 50 would block other requests.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}
