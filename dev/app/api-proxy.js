const http = require("node:http");
const { pipeline } = require("node:stream");

/** Returns a handler that streams each request to `apiUrl` and its response back. */
function createApiProxy(apiUrl) {
  if (!apiUrl) throw new Error("RIDGEBOARD_DEV_API_URL is not set. Start with `npm run dev`.");

  return (request, response) => {
    const { method, headers, url: path } = request;
    const apiRequest = http.request(apiUrl, { method, headers, path }, (apiResponse) => {
      response.writeHead(apiResponse.statusCode, apiResponse.headers).flushHeaders();
      pipeline(apiResponse, response, () => apiRequest.destroy());
    });
    apiRequest.on("error", () => {
      if (response.headersSent) response.destroy();
      else response.writeHead(502).end();
    });
    response.on("close", () => apiRequest.destroy());
    request.pipe(apiRequest);
  };
}

module.exports = { createApiProxy };
