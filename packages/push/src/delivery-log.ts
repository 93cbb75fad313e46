import AsyncStorage from "@react-native-async-storage/async-storage";
import type { UserNotification } from "@ridgeboard/domain/notifications/notification-routes";

const STORAGE_KEY = "ridgeboard.push-log";
const MAX_ID_COUNT = 200;
/** A notification is timestamped before its commit, so it can appear after a newer one. */
const MAX_COMMIT_DELAY_MS = 60_000;

interface DeliveryLog {
  readonly userId: string;
  readonly ids: readonly string[];
  /** The newest logged timestamp, on the server's clock. */
  readonly latestTime: number;
}

/**
 * Logs `unread` and returns those that were not logged before. The first call for a user returns
 * none, so that signing in does not display their backlog.
 */
export async function takeUndelivered(
  userId: string,
  unread: readonly UserNotification[],
): Promise<UserNotification[]> {
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  const storedLog = JSON.parse(storedJson ?? "null") as DeliveryLog | null;
  const hasLog = storedLog?.userId === userId;
  const log: DeliveryLog = hasLog ? storedLog : { userId, ids: [], latestTime: 0 };

  const undelivered = unread.filter(
    ({ id, at }) => !log.ids.includes(id) && Date.parse(at) > log.latestTime - MAX_COMMIT_DELAY_MS,
  );
  const nextLog: DeliveryLog = {
    userId,
    ids: [...undelivered.map(({ id }) => id), ...log.ids].slice(0, MAX_ID_COUNT),
    latestTime: Math.max(log.latestTime, ...undelivered.map(({ at }) => Date.parse(at))),
  };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextLog));
  return hasLog ? undelivered : [];
}

export function clearDeliveryLog(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
