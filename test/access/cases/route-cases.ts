import { SERVER_MODULES } from "@ridgeboard/server/modules/index";

import { accountCases } from "./account-cases";
import { documentCases } from "./document-cases";
import { equipmentCases } from "./equipment-cases";
import { inventoryCases } from "./inventory-cases";
import { jobCases } from "./job-cases";
import { notificationCases } from "./notification-cases";
import { peopleCases } from "./people-cases";
import { qcCases } from "./qc-cases";
import { reportCases } from "./report-cases";

const ROUTE_CASES = [
  ...accountCases,
  ...documentCases,
  ...equipmentCases,
  ...inventoryCases,
  ...jobCases,
  ...notificationCases,
  ...peopleCases,
  ...qcCases,
  ...reportCases,
];

/** `[title, route]` for every route that the server registers. */
export const ROUTE_TABLE = SERVER_MODULES.flatMap((module) => module.endpoints).map(({ route }) => [
  `${route.method} ${route.path}`,
  route,
]);

export function getRouteCases(route) {
  const routeCases = ROUTE_CASES.filter((routeCase) => routeCase.route === route);
  if (routeCases.length === 0) {
    throw new Error(`${route.method} ${route.path} has no case in test/access/cases`);
  }
  return routeCases;
}
