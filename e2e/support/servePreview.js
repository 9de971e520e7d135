// Serves the production export of the preview on the loopback interface.
// Usage: node servePreview.js PORT
const http = require('node:http');
const path = require('node:path');
const serveStatic = require('serve-static');

const serveExport = serveStatic(path.resolve(__dirname, '../../dev/dist'));

http
  .createServer((request, response) =>
    serveExport(request, response, () => response.writeHead(404).end()),
  )
  .listen(Number(process.argv[2]), '127.0.0.1');
