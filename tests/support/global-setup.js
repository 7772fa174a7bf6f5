const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** Creates the directory in which each Jest worker keeps its dev server's files. */
module.exports = function createServerDirectory() {
  process.env.ALDER_TEST_DIRECTORY = fs.mkdtempSync(path.join(os.tmpdir(), 'alder-test-'));
};
