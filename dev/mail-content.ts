/** A one-time code stands alone on its line. */
export function findCode(mailText: string): string | undefined {
  return /^\s*(\d{6}|\d{8})\s*$/m.exec(mailText)?.[1];
}

export function findInvitationLink(mailText: string): string | undefined {
  return /https?:\/\/\S+\/invite\/[\w-]+/.exec(mailText)?.[0];
}
