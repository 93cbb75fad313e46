/** Presses `button` and answers its file chooser. The browser infers each type from the name. */
export async function pickFiles(page, button, contentByName) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
  await fileChooser.setFiles(
    Object.entries(contentByName).map(([name, buffer]) => ({ name, buffer })),
  );
}
