import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../addresses';

const POLL_INTERVAL_MS = 1000;

interface EmulatorMail {
  email: string;
  oobCode: string;
  requestType: string;
}

/** The Auth emulator's unused reset codes, oldest first, as the links that a project would mail. */
export async function listPasswordLinks(ports: Ports) {
  const url = `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const response = await fetch(url);
  const { oobCodes }: { oobCodes: EmulatorMail[] } = await response.json();
  return oobCodes
    .filter(({ requestType }) => requestType === 'PASSWORD_RESET')
    .map(({ email, oobCode }) => ({
      email,
      path: `/set-password?${new URLSearchParams({ mode: 'resetPassword', oobCode })}`,
    }));
}

/** Prints each new link once, until the emulator stops answering. */
export async function printPasswordLinks(ports: Ports): Promise<void> {
  const printedPaths = new Set<string>();
  try {
    for (;;) {
      for (const { email, path } of await listPasswordLinks(ports)) {
        if (printedPaths.has(path)) continue;
        printedPaths.add(path);
        console.log(`Mail to ${email}: set your password at http://localhost:${ports.app}${path}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  } catch (error) {
    console.error(`Stopped printing password links: ${String(error)}`);
  }
}
