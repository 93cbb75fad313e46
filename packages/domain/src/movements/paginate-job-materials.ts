import { paginateItems } from "../api/pagination";
import type { ParsedRouteInput, RouteOutput } from "../api/route";
import { matchesSearch } from "../text/search";
import type { movementRoutes } from "./movement-routes";
import type { JobMaterials } from "./movement-schemas";

type Route = typeof movementRoutes.getJobMaterials;

/** The costs stay those of the whole job. */
export function paginateJobMaterials(
  { items, ...costs }: JobMaterials,
  { q, ...pageQuery }: ParsedRouteInput<Route>["query"],
): RouteOutput<Route> {
  const lines = items.filter(
    (line) =>
      q === "" || matchesSearch(`${line.materialName} ${line.sku} ${line.warehouseName}`, q),
  );
  return { ...paginateItems(lines, pageQuery), ...costs };
}
