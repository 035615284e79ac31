const path = require('node:path');

module.exports = {
  dependencies: {
    'agaseke-uptime': { root: path.join(__dirname, 'modules/uptime') },
  },
};
