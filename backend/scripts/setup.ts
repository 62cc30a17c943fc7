import { parseArgs } from 'node:util';

import { RequestRejectedError } from '@sampan/domain/api/callable';
import { newStaffSchema } from '@sampan/domain/staff/api';

import { createFirstAdministrator } from '../src/modules/staff/firstAdministrator';
import { connectToProject } from './connectToProject';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run setup -- --email ADDRESS --name NAME [--locale zh-Hant|en]';

runCommand(async () => {
  const { email, name, locale } = parseArgs({
    options: {
      email: { type: 'string' },
      name: { type: 'string' },
      locale: { type: 'string', default: 'en' },
    },
  }).values;
  if (!email || !name) throw new Error(USAGE);

  const profile = newStaffSchema.omit({ role: true }).parse({ email, displayName: name, locale });
  const context = connectToProject();
  try {
    await createFirstAdministrator(context, profile);
  } catch (error) {
    if (!(error instanceof RequestRejectedError)) throw error;
    throw new Error('This project already has an administrator. Invite other staff in the app.');
  }
  console.log(`Created the administrator ${profile.email}. Open this link to set the password:`);
  console.log(await context.auth.generatePasswordResetLink(profile.email));
});
