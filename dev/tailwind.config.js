// Tailwind reads the config of the working directory.
const config = require('../tailwind.config');

module.exports = { ...config, content: { relative: true, files: ['../src/**/*.{ts,tsx}'] } };
