import type { ErrorDefinitions } from "../errors/error-definition";

export const jobErrors = {
  invalid_phone: { status: 400, message: "The value is not a phone number of 3 to 15 digits" },
  version_conflict: { status: 409, message: "This job changed; reload" },
  completed_job_not_deletable: { status: 409, message: "A completed job cannot be deleted" },
  job_has_unreturned_materials: {
    status: 422,
    message: "The job has pulled material that was not returned",
  },
} satisfies ErrorDefinitions;
