export const qc = {
  errors: {
    rejection_notes_required: "Tell the crew what to fix, in at least {{min, integer}} characters.",
  },
};
