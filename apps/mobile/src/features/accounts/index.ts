export { NewPasswordField } from "./components/credential-fields";
export { DeleteAccountDialog } from "./components/delete-account-dialog";
export { SignedOutFrame } from "./components/signed-out-frame";
export { WebOverviewRow } from "./components/web-overview-row";
export { setPendingEmail } from "./pending-email";
