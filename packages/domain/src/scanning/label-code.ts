export interface LabelTarget {
  readonly type: "material" | "equipment";
  readonly id: string;
}

const PATH_SEGMENTS = { material: "inventory", equipment: "equipment" } as const;
const LABEL_URL =
  /^https?:\/\/\S+\/(inventory|equipment)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?$/;

/**
 * The payload of a QR label: the URL of the record's page, which any camera app can open. It holds
 * only the id, so a printed label stays valid when the name, SKU or serial changes.
 */
export function buildLabelCode(publicUrl: string, { type, id }: LabelTarget): string {
  return `${publicUrl.replace(/\/$/, "")}/${PATH_SEGMENTS[type]}/${id}`;
}

/** Ignores the host, which changes when the server moves, and the case, which Caps Lock inverts. */
export function parseLabelCode(code: string): LabelTarget | null {
  const [, pathSegment, id] = LABEL_URL.exec(code.toLowerCase()) ?? [];
  if (id === undefined) return null;
  return { type: pathSegment === PATH_SEGMENTS.material ? "material" : "equipment", id };
}
