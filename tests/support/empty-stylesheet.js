// Metro compiles the Tailwind stylesheet. Jest maps `.css` imports to this module.
module.exports = {};
