import { useEffect } from 'react';

import { useLocale } from '../../config/i18n';
import { reportError } from '../../services/reportError';
import { useSession, useSyncState } from '../../store/session/hooks';

/**
 * Copies the app's language to the staff document, from which the server words notifications. It
 * ignores changes of the document itself, or two devices would keep overwriting each other.
 */
export function ProfileLocaleSync() {
  const locale = useLocale();
  const { engine, actor } = useSession();
  const hasProfile = useSyncState(({ tables }) => tables.staff.has(actor.id));

  useEffect(() => {
    const profile = engine.getState().tables.staff.get(actor.id);
    if (!profile || profile.locale === locale) return;
    engine
      .submitEdit({ kind: 'profile.update', changes: { locale } }, profile.displayName)
      .catch((error: unknown) => reportError('save the language to the profile', error));
  }, [engine, actor, hasProfile, locale]);
  return null;
}
