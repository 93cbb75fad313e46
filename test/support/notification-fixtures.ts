export async function listNotificationEvents(server, member) {
  const notifications = await server.database
    .selectFrom("notifications")
    .select("event")
    .where("userId", "=", member.id)
    .orderBy("at")
    .execute();
  return notifications.map((notification) => notification.event);
}
