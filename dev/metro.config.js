const { mergeConfig } = require('@react-native/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');
const phoneConfig = require('../metro.config');

const forwardToBackend = createProxyMiddleware({
  target: process.env.BACKEND_ORIGIN,
  pathFilter: '/backend/',
});

module.exports = mergeConfig(phoneConfig, {
  server: {
    enhanceMiddleware: serveBundle => (request, response, next) =>
      forwardToBackend(request, response, () => serveBundle(request, response, next)),
  },
});
