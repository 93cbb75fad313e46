export const settings = {
  companyGroup: "Company",
  settingsGroup: "Settings",
  accountGroup: "Account",
  language: "Language",
  languages: { en: "English", ar: "العربية" },
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  signOut: "Sign out",
  signOutTitle: "Sign out of this device?",
  signOutMessage:
    "Offline data and unfinished drafts are removed from this device. You need signal to sign in again.",
};
