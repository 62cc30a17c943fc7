import { useTranslation } from 'react-i18next';

import { DividedCard, Section } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { getMenuGroups } from '../../navigation/menuGroups';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useActor } from '../../store/session/hooks';
import { NotificationsOffCallout } from '../notices/NotificationsOffCallout';
import { BiometricSwitch } from './BiometricSwitch';
import { LanguageSwitch } from './LanguageSwitch';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menuGroups = getMenuGroups(t, useActor());

  return (
    <ScrollScreen>
      <ProfileCard />
      <NotificationsOffCallout />
      <Section title={t('account.language')}>
        <LanguageSwitch />
      </Section>
      <DividedCard>
        <BiometricSwitch />
      </DividedCard>
      {menuGroups.map(({ title, items }) => (
        <Section key={title} title={title}>
          <DividedCard>
            {items.map(({ route, icon, label }) => (
              <MenuRow
                key={route}
                icon={icon}
                label={label}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </DividedCard>
        </Section>
      ))}
      <SignOutButton />
    </ScrollScreen>
  );
}
