const layouts = require.context("../../app", true, /_layout\.tsx$/);
const screens = require.context("../../app", true, /^(?!.*_layout).*\.tsx$/, "lazy");

function loadRoute(key: string): unknown {
  return key.endsWith("_layout.tsx") ? layouts(key) : screens(key);
}

/**
 * Each screen is its own script, as `asyncRoutes` in app.config.ts expects. Layouts are not: a
 * navigator that mounts late drops the rest of a deep link's URL.
 */
export const routeContext = Object.assign(loadRoute, {
  keys: () => [...layouts.keys(), ...screens.keys()],
}) as typeof screens;
