import {
  encodeChangeEvent,
  encodeImportProgressEvent,
} from "@ridgeboard/domain/notifications/event-routes";

/** The fake's writes publish nothing, so a test decides when the app learns of a change. */
export function publishChange(server, member, topics) {
  sendEvent(server, member, encodeChangeEvent({ topics }));
}

export function publishImportProgress(server, member, progress) {
  sendEvent(server, member, encodeImportProgressEvent(progress));
}

function sendEvent({ database }, member, eventText) {
  for (const { controller } of database.select("eventStreams", { userId: member.id })) {
    controller.enqueue(new TextEncoder().encode(eventText));
  }
}

export function endEventStreams({ database }) {
  for (const { controller } of database.select("eventStreams")) controller.close();
  database.remove("eventStreams", {});
}

export function addJobNotification(server, member, job, fields = {}) {
  const notification = server.database.insert("notifications", {
    companyId: member.companyId,
    userId: member.id,
    event: "job_assigned",
    targetId: job.id,
    payload: { targetName: job.title, actorName: "Dana Reyes" },
    read: false,
    at: new Date().toISOString(),
    ...fields,
  });
  publishChange(server, member, ["notifications"]);
  return notification;
}
