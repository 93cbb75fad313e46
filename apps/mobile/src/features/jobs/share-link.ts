import { Share } from "react-native";

/** Opens the system share sheet. The URL is part of `message`, because Android ignores `url`. */
export async function shareLink(title: string, url: string): Promise<"shared" | "copied"> {
  await Share.share({ title, message: `${title}\n${url}` });
  return "shared";
}
