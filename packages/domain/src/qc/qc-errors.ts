import type { ErrorDefinitions } from "../errors/error-definition";

export const qcErrors = {
  rejection_notes_required: {
    status: 400,
    message: "A rejection needs `notes` of at least `min` characters",
  },
  approval_has_failures: { status: 400, message: "An approval cannot contain a failed result" },
  fix_photo_required: { status: 400, message: "`photoIds` must contain at least one photo" },
  checklist_not_empty: { status: 409, message: "The starter list needs an empty checklist" },
  already_fixed: { status: 409, message: "The punch list item already has a fix" },
  checklist_full: { status: 422, message: "The checklist already has `max` items" },
  photo_not_on_job: { status: 422, message: "An id in `photoIds` is not a photo of this job" },
} satisfies ErrorDefinitions;
