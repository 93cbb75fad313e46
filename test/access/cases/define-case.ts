/**
 * `allowedCallers` follows the documented rules and never the route's own access rule, so that each checks
 * the other. `arrangeInput(company, caller)` returns a valid input that has every id the route
 * accepts, and creates the records that the request uses up. `options.needsNewCaller` gives each
 * request its own member.
 */
export function defineCase(route, allowedCallers, arrangeInput = () => ({}), options = {}) {
  return { route, allowedCallers, arrangeInput, ...options };
}

export function buildInput({ id }, body = undefined) {
  return { params: { id }, body };
}

export function selectJob({ job }) {
  return buildInput(job);
}
