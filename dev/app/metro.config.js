const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const { createApiProxy } = require("./api-proxy");

const config = getDefaultConfig(__dirname);
const proxyRequest = createApiProxy(process.env.RIDGEBOARD_DEV_API_URL);

// One origin serves the app and the API, so browsers and phones on the LAN need no CORS.
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  request.url.startsWith("/api/")
    ? proxyRequest(request, response)
    : metroMiddleware(request, response, next);

module.exports = withUniwindConfig(config, {
  cssEntryFile: "../../apps/mobile/global.css",
  dtsFile: "./.expo/uniwind-types.d.ts",
});
