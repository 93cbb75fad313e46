import { File as NodeFile } from "node:buffer";

import { File, Paths } from "expo-file-system";

/** Writes a file to jest-expo's in-memory cache directory, where a picker would leave it. */
export function writePickedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

/** Connects XMLHttpRequest to the fake server. Like React Native's, it reads a part from its `uri`. */
export function routeUploadsTo(server) {
  // Node's FormData would turn a `{ uri }` part into a string.
  globalThis.FormData = class extends Map {
    append(name, part) {
      this.set(name, part);
    }
  };
  globalThis.XMLHttpRequest = class {
    upload = {};
    headers = {};

    open(method, url) {
      Object.assign(this, { method, url });
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    abort() {}

    async send(formData) {
      const { uri, name } = formData.get("file");
      const body = new Map([["file", new NodeFile([new File(uri).bytesSync()], name)]]);
      try {
        const response = await server.fetch(this.url, {
          method: this.method,
          headers: this.headers,
          body,
        });
        Object.assign(this, { status: response.status, responseText: await response.text() });
        this.onload();
      } catch {
        this.onerror();
      }
    }
  };
}
