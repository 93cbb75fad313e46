import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";

export async function listActivity(member, job) {
  const { items } = await member.call(jobRoutes.listJobActivity, { params: { id: job.id } });
  return items;
}

export async function listNotificationEvents(server, member) {
  const notifications = await server.database
    .selectFrom("notifications")
    .select("event")
    .where("userId", "=", member.id)
    .orderBy("at")
    .execute();
  return notifications.map((notification) => notification.event);
}

export function deactivateMember(server, member) {
  return server.database
    .updateTable("memberships")
    .set({ active: false })
    .where("companyId", "=", member.companyId)
    .where("userId", "=", member.id)
    .execute();
}
