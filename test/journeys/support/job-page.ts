/** The title and status of the job on screen. Screens lower in the stack stay in the DOM. */
export function getJobHeading(page) {
  return page.getByTestId("job-heading").filter({ visible: true });
}

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}
