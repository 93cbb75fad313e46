import { eventRoutes, IMPORT_PROGRESS_EVENT } from "@ridgeboard/domain/notifications/event-routes";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { EventSourceParserStream } from "eventsource-parser/stream";

export async function listNotificationEvents(server, member) {
  const notifications = await server.database
    .selectFrom("notifications")
    .select("event")
    .where("userId", "=", member.id)
    .orderBy("at")
    .execute();
  return notifications.map((notification) => notification.event);
}

export function listNotifications(member, query = {}) {
  return member.call(notificationRoutes.listNotifications, { query });
}

/** `topics` collects the topics of every event after the first, which is in `initialTopics`. */
export async function openEventStream(member, options = {}) {
  const response = await member.fetch(eventRoutes.streamEvents, {}, options);
  if (!response.ok) throw new Error(`GET /events returned status ${response.status}`);
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .values();
  const initialTopics = JSON.parse((await events.next()).value.data).topics;
  const topics = [];
  const progressEvents = [];

  async function collectEvents() {
    for await (const { event, data } of events) {
      if (event === IMPORT_PROGRESS_EVENT) progressEvents.push(JSON.parse(data));
      else topics.push(...JSON.parse(data).topics);
    }
    return "ended";
  }

  return {
    initialTopics,
    topics,
    progressEvents,
    completion: collectEvents().catch(() => "failed"),
  };
}
