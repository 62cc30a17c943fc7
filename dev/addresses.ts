export const PROJECT_ID = 'demo-sampan';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_APP_PORT = 8081;

const DEV_PORTS = {
  app: DEV_APP_PORT,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  firestoreWebSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEV_PORTS;

/** The development ports, or for any other app port the ports that follow it. */
export function getPorts(appPort: number): Ports {
  if (appPort === DEV_APP_PORT) return DEV_PORTS;
  return {
    app: appPort,
    auth: appPort + 1,
    firestore: appPort + 2,
    functions: appPort + 3,
    hub: appPort + 4,
    logging: appPort + 5,
    firestoreWebSocket: appPort + 6,
    eventarc: appPort + 7,
    tasks: appPort + 8,
  };
}
