import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DividedCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../components/useToday';
import { getTintStyle, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useCallList } from '../../store/today';
import { RowContactButtons } from '../contact/ContactButtons';
import { CallReasonText, ReasonTiles } from './callParts';

/** Below this height, a third call or more spacing would push the first list row off the screen. */
const TALL_WINDOW_HEIGHT = 780;

export const TodayBlock = memo(function TodayBlock() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const calls = useCallList(today);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;

  return (
    <View testID="today-block" style={isTall ? styles.block : styles.compactBlock}>
      <Row style={styles.tiles}>
        <Touchable
          onPress={() => navigation.navigate('Today')}
          style={[styles.todayButton, getTintStyle('accent')]}
        >
          <Icon name="sunny" tone="accentOnTint" />
          <AppText
            variant="badge"
            tone="accentOnTint"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('today.title')}
          </AppText>
        </Touchable>
        <ReasonTiles
          calls={calls}
          onSelect={(reason) => navigation.navigate('Today', { reason })}
        />
      </Row>
      {calls.length > 0 && (
        <DividedCard>
          {calls.slice(0, isTall ? 3 : 2).map((call) => (
            <Row
              key={call.customer.id}
              testID="today-call"
              style={isTall ? styles.call : styles.compactCall}
            >
              <Touchable
                onPress={() =>
                  navigation.navigate('CustomerDetail', { customerId: call.customer.id })
                }
                style={layoutStyles.fill}
              >
                <AppText variant="strong" numberOfLines={1}>
                  {call.customer.name}
                </AppText>
                <AppText variant="caption" tone="muted" numberOfLines={1}>
                  <CallReasonText call={call} today={today} /> {call.customer.lastNoteLine}
                </AppText>
              </Touchable>
              <RowContactButtons customer={call.customer} channels={['call']} />
            </Row>
          ))}
        </DividedCard>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { gap: spacing.sm, paddingBottom: spacing.md },
  compactBlock: { gap: 6, paddingBottom: 2 },
  tiles: { gap: 6 },
  todayButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  call: { paddingVertical: 6 },
  compactCall: { paddingVertical: spacing.xs },
});
