module.exports = require('../mobile/metro.config');
