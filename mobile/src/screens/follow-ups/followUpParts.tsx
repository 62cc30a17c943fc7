import type { FollowUp, Method } from '@sampan/domain/follow-ups/schema';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Callout } from '../../components/Callout';
import { Icon, type IconName } from '../../components/Icon';
import { layoutStyles, Row } from '../../components/Layout';
import { useDateFormatter } from '../../config/dateFormat';
import { colors, radii, spacing } from '../../config/theme';

const METHOD_ICONS: Record<Method, IconName> = {
  call: 'call',
  meeting: 'people',
  message: 'chatbubble',
  email: 'mail',
};

export function MethodLabel({ followUp: { method, outcome } }: { followUp: FollowUp }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={layoutStyles.shrink}>
      <Icon name={METHOD_ICONS[method]} tone="accent" size={14} />
      <AppText variant="label">{t(`followUps.methods.${method}`)}</AppText>
      {outcome === 'noAnswer' && <Badge label={t('followUps.outcomes.noAnswer')} tone="warning" />}
    </Row>
  );
}

export function InsetNote({ note, numberOfLines }: { note: string; numberOfLines?: number }) {
  return (
    <View style={styles.note}>
      <AppText selectable={!numberOfLines} tone="secondary" numberOfLines={numberOfLines}>
        {note}
      </AppText>
    </View>
  );
}

export function NextActionStrip({ nextActionAt }: { nextActionAt: number }) {
  const { t } = useTranslation();
  const date = useDateFormatter().formatDate(nextActionAt, 'withWeekday');
  return <Callout icon="alarm-outline" message={t('followUps.nextActionOn', { date })} />;
}

const styles = StyleSheet.create({
  note: {
    padding: spacing.sm + 2,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
});
