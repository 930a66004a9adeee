const { name, slug, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

// Native settings come from the production project, which builds the binary that loads this one.
module.exports = { name, slug, scheme, orientation, userInterfaceStyle };
