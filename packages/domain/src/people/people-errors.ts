import type { ErrorDefinitions } from "../errors/error-definition";

export const peopleErrors = {
  invalid_currency: { status: 400, message: "The value is not an ISO 4217 currency code" },
  invalid_time_zone: { status: 400, message: "The value is not a supported IANA time zone" },
  invitation_invalid: {
    status: 404,
    message: "The invitation is unknown, used, revoked or expired",
  },
  already_member: { status: 409, message: "The address belongs to an active member" },
  member_deactivated: { status: 409, message: "The address belongs to a deactivated member" },
  duplicate_role_name: { status: 409, message: "The company has another role with this name" },
  role_in_use: { status: 409, message: "A member or a pending invitation has the role" },
  too_many_roles: { status: 422, message: "The company already has `max` roles" },
  role_built_in: { status: 422, message: "A built-in role cannot be renamed or deleted" },
  admin_role_locked: { status: 422, message: "The admin role always has every permission" },
  last_admin: { status: 422, message: "`companyName` would have no active admin" },
} satisfies ErrorDefinitions;
