import { DEFAULT_PAGE_SIZE } from "@ridgeboard/domain/api/pagination";
import type { RouteOutput } from "@ridgeboard/domain/api/route";
import type { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import {
  renderNotification,
  type StoredNotification,
} from "@ridgeboard/locales/render-notification";
import { type SelectQueryBuilder, sql } from "kysely";

import type { Database } from "../../platform/database/create-database";
import { fetchMatchingPage } from "../../platform/database/fetch-page";
import type { RequestContext } from "../../platform/http/endpoint";
import type { DatabaseSchema } from "../database-schema";
import type { CompanyViewer } from "../jobs/job-access";
import { isNotificationVisibleTo } from "./notification-access";

type ListRoute = typeof notificationRoutes.listNotifications;
type UnreadListRoute = typeof notificationRoutes.listUnreadNotifications;

export async function listNotifications({
  database,
  actor,
  query,
}: RequestContext<ListRoute>): Promise<RouteOutput<ListRoute>> {
  const [page, { unread }] = await Promise.all([
    fetchMatchingPage(selectNotifications(database, actor), query, (row) =>
      Object.values(row.payload),
    ),
    database
      .selectFrom("notifications")
      .select(sql<number>`count(*)::integer`.as("unread"))
      .where(isNotificationVisibleTo(actor))
      .where("read", "=", sql.lit(false))
      .executeTakeFirstOrThrow(),
  ]);
  const locale = query.locale ?? actor.locale;
  return { ...page, unread, items: page.items.map((row) => renderNotification(row, locale)) };
}

export async function listUnreadNotifications({
  database,
  actor,
  query,
}: RequestContext<UnreadListRoute>): Promise<RouteOutput<UnreadListRoute>> {
  const viewers = await listViewersWithUnread(database, actor.userId);
  const rowsByCompany = await Promise.all(
    viewers.map((viewer) =>
      selectNotifications(database, viewer)
        .where("read", "=", sql.lit(false))
        .limit(DEFAULT_PAGE_SIZE)
        .execute(),
    ),
  );
  const items = rowsByCompany
    .flat()
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, DEFAULT_PAGE_SIZE)
    .map((row) => renderNotification(row, query.locale ?? actor.locale));
  return { items };
}

function selectNotifications(
  database: Database,
  viewer: CompanyViewer,
): SelectQueryBuilder<DatabaseSchema, "notifications", StoredNotification> {
  return database
    .selectFrom("notifications")
    .selectAll()
    .where(isNotificationVisibleTo(viewer))
    .orderBy("at", "desc")
    .orderBy("id", "desc");
}

async function listViewersWithUnread(database: Database, userId: string): Promise<CompanyViewer[]> {
  const { rows } = await sql<CompanyViewer>`
    select membership.company_id, membership.user_id,
      json_build_object('kind', role.kind, 'permissions', role.permissions) as role
    from memberships membership
    join roles role on role.id = membership.role_id
    where membership.user_id = ${userId} and membership.active and exists (
      select from notifications
      where user_id = membership.user_id and company_id = membership.company_id and not read
    )
  `.execute(database);
  return rows;
}
