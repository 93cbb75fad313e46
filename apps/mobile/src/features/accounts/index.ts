export { NewPasswordField } from "./components/credential-fields";
export { DeleteAccountDialog } from "./components/delete-account-dialog";
export { OfflineNotice } from "./components/offline-notice";
export { SignedOutFrame } from "./components/signed-out-frame";
export { WebOverviewRow } from "./components/web-overview-row";
export { setPendingEmail } from "./pending-email";
