import type { ErrorDefinitions } from "../errors/error-definition";

export const qcErrors = {
  rejection_notes_required: {
    status: 400,
    message: "A rejection needs `notes` of at least `min` characters",
  },
} satisfies ErrorDefinitions;
