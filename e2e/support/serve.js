// Usage: node e2e/support/serve.js <folder> <port>
const { createServer } = require("node:http");
const serveStatic = require("serve-static");

const [folder, port] = process.argv.slice(2);
const serve = serveStatic(folder);

createServer((request, response) => serve(request, response, () => response.writeHead(404).end())).listen(
  Number(port),
  "127.0.0.1",
);
