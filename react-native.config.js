const path = require('node:path');

module.exports = {
  dependencies: {
    'agaseke-device': { root: path.join(__dirname, 'modules/device') },
  },
};
