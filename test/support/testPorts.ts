import { getPorts, LOOPBACK_HOST } from '../../dev/addresses';

/** SAMPAN_TEST_PORT moves all nine ports, so that several checkouts can run tests at once. */
export const TEST_PORTS = getPorts(Number(process.env.SAMPAN_TEST_PORT ?? 18100));
export const APP_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.app}`;
