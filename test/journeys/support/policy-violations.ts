/**
 * Returns a list that grows with each content security policy violation in `context`, and with each
 * request to an origin other than `serverUrl`.
 */
export async function watchPolicyViolations(context, serverUrl) {
  const violations = [];
  context.on("request", (request) => {
    const { protocol, origin } = new URL(request.url());
    const isForeign = protocol.startsWith("http") && origin !== serverUrl;
    if (isForeign) violations.push(`Request to another origin: ${request.url()}`);
  });
  await context.exposeFunction("reportPolicyViolation", (message) => void violations.push(message));
  await context.addInitScript(() => {
    document.addEventListener("securitypolicyviolation", (event) => {
      window.reportPolicyViolation(
        `${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      );
    });
  });
  return violations;
}
