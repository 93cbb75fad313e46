import type { ErrorDefinitions } from "../errors/error-definition";

export const equipmentErrors = {
  duplicate_serial: { status: 409, message: "Other live equipment has this serial" },
  equipment_unavailable: { status: 409, message: "The equipment's status is not available" },
  equipment_assigned: { status: 409, message: "The equipment must be returned first" },
  duplicate_request: {
    status: 409,
    message: "The caller already has an open request for this equipment",
  },
  request_closed: { status: 409, message: "The request was already approved or declined" },
  return_date_past: {
    status: 422,
    message: "expectedReturn is before today in the company's time zone",
  },
  signature_blank: {
    status: 422,
    message: "The signature has no dark stroke on a light background",
  },
  signature_not_png: { status: 400, message: "The signature is not a base64-encoded PNG" },
  signature_too_large: {
    status: 413,
    message: "The signature exceeds 512 KB or 4,096 pixels on a side",
  },
} satisfies ErrorDefinitions;
