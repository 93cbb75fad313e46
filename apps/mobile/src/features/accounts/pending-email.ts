import { create } from "zustand";

/**
 * The address that the signed-out screens share. It stays out of the URL, so that the history of a
 * shared browser does not record it.
 */
export const usePendingEmail = create<string>(() => "");

export function setPendingEmail(email: string): void {
  usePendingEmail.setState(email.trim(), true);
}
