import type { ErrorDefinitions } from "../errors/error-definition";

export const reportErrors = {
  date_range_reversed: { status: 400, message: "`to` is earlier than `from`" },
  export_too_large: {
    status: 422,
    message: "The export has more than `max` rows, the limit for XLSX; request it as CSV",
  },
} satisfies ErrorDefinitions;
