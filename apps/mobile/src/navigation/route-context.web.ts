/** Lazy, to match `asyncRoutes` in app.config.ts: each route becomes its own script. */
export const routeContext = require.context("../../app", true, /\.tsx$/, "lazy");
