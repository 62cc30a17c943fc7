import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { ROLE_TONES } from '../../config/valueTones';
import { useActor, useProfile } from '../../store/session/hooks';

export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  const { role } = useActor();
  return (
    <HeroCard title={displayName} subtitles={[email]}>
      <Badge label={t(`common.roles.${role}`)} tone={ROLE_TONES[role]} />
    </HeroCard>
  );
}
