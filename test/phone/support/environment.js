const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');

// Loaded here, outside Jest's sandbox, because the Admin SDK does not load under the presets.
const { resetServer, server } = requireTypeScript('../../support/server.ts', __filename);

/** The emulators close idle connections, which goes unnoticed while Jest blocks the event loop. */
function fetchWithoutKeepAlive(input, options) {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return fetch(request);
}

/** Lets tests reach the emulators: the presets replace Node's networking. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = { fetch: fetchWithoutKeepAlive, Headers, Request, Response };
    this.global.emulatorAdmin = { resetServer, insertRecords: server.insertRecords };
  }
};
