const fs = require('node:fs');
const path = require('node:path');

const { stopDevServer } = require('./dev-server');

module.exports = function stopWorkerServers() {
  const directory = process.env.ALDER_TEST_DIRECTORY;
  for (const fileName of fs.readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    stopDevServer(JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')));
  }
  fs.rmSync(directory, { recursive: true, maxRetries: 3 });
};
