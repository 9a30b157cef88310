const { readFileSync } = require('node:fs');

// Lets Node scripts import the SQL migrations as strings, as Babel does for the app and for Jest.
require.extensions['.sql'] = (module, filePath) => {
  module.exports = readFileSync(filePath, 'utf8');
};
