/** The body of a PATCH, without the unedited fields that would overwrite a concurrent change. */
export function pickChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => value !== initialValues[key as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
