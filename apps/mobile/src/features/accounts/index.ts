export { NewPasswordField } from "./components/credential-fields";
export { DeleteAccountDialog } from "./components/delete-account-dialog";
export { LanguageSwitch } from "./components/language-switch";
export { WebOverviewRow } from "./components/web-overview-row";
export { setPendingEmail } from "./pending-email";
