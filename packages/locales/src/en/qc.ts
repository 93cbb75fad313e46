export const qc = {
  title: "QC review",
  notes: "Notes",
  notesHint: "Required to reject. The team sees your notes.",
  approve: "Approve",
  reject: "Reject",
  confirmTitle: "Approve {{title, isolate}}?",
  confirmMessage: "The job becomes Completed. This can't be undone.",
  approved: "Job approved",
  rejected: "Job sent back to the team",
  notInQcTitle: "Nothing to review",
  notInQcMessage: "This job isn't waiting for QC.",
  notInspectorMessage: "Only a QC inspector can approve or reject a job.",
  openJob: "Open job",
  errors: {
    rejection_notes_required: "Tell the team what to fix, in at least {{min, integer}} characters.",
  },
};
