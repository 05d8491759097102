module.exports = require('../../metro.shared').createMetroConfig(__dirname);
