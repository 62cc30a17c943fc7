module.exports = require('../mobile/app.config');
