// Metro applies platform extensions to relative imports, but not to a package's exports.
export { DateField } from "../internal/fields/date-field";
export type { DateFieldProps } from "../internal/fields/date-field-props";
