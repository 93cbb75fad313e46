export const people = {
  errors: {
    invalid_currency: "Choose a currency from the list.",
    invalid_time_zone: "Choose a time zone from the list, such as a nearby city.",
    invitation_invalid: "This invitation has expired, was cancelled or was already used.",
    already_member: "This person is already in the company.",
    member_deactivated: "This person was deactivated. Reactivate them from the People list.",
    duplicate_role_name: "Another role already has this name.",
    role_in_use:
      "This role is in use. Give its people another role and cancel its invitations first.",
    role_built_in: "Built-in roles can’t be renamed or deleted.",
    admin_role_locked: "Admins always have every permission.",
    last_admin: "{{companyName, isolate}} needs an active admin. Make someone else an admin first.",
  },
};
