export const jobs = {
  statuses: { created: "Created", in_progress: "In Progress", qc: "QC", completed: "Completed" },
  errors: {
    invalid_phone: "Enter a phone number, like +1 555 010 0199.",
    version_conflict: "This job changed; reload",
    completed_job_not_deletable: "A completed job stays on record and can't be deleted.",
    job_has_unreturned_materials: "Material is still out on this job. Return it first.",
  },
};
