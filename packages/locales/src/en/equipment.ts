export const equipment = {
  errors: {
    duplicate_serial: "Another tool already has this serial number.",
    equipment_unavailable: "This tool isn't available any more. Request it when it's back.",
    equipment_assigned: "Someone still has this tool. Check it in first.",
    duplicate_request: "You've already requested this tool.",
    request_closed: "This request has already been answered or withdrawn.",
    return_date_past: "Choose today or a later date.",
    signature_blank: "Sign in the box first.",
    signature_not_png: "We couldn't read this signature. Try again.",
    signature_too_large: "This signature is too large to send. Clear it and sign again.",
  },
};
