import { type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { useHasLargeText } from './useHasLargeText';

/** The first character of the first two words, which for a Chinese name is the surname. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  return initials.join('').toUpperCase();
}

type HeroCardProps = PropsWithChildren<{
  title: string;
  subtitles?: (string | null)[];
  action?: ReactNode;
}>;

/** Heads a detail screen. `children` are badges, and `action` ends their row. */
export function HeroCard({ title, subtitles = [], action, children }: HeroCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row gap="md" style={styles.heading}>
        {!hasLargeText && (
          <View aria-hidden style={styles.initials}>
            <AppText variant="name" allowFontScaling={false}>
              {getInitials(title)}
            </AppText>
          </View>
        )}
        <Column fill gap="none" style={styles.titles}>
          <AppText selectable role="heading" aria-level={2} variant="name">
            {title}
          </AppText>
          {subtitles.filter(Boolean).map((subtitle, index) => (
            <AppText key={index} selectable variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          ))}
        </Column>
      </Row>
      {children && (
        <Row>
          <Row wrap fill>
            {children}
          </Row>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  titles: { alignSelf: 'center' },
  // The touch target extends into the card's padding.
  action: { margin: -spacing.md, marginLeft: 0 },
  initials: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.primaryFill,
  },
});
