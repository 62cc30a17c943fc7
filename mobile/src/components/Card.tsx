import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Column, Divider, layoutStyles, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[cardStyles.surface, cardStyles.content, style]} />;
}

/** A list row that opens its record. */
export function PressableCard({ style, ...props }: TouchableProps) {
  return <Touchable {...props} style={[cardStyles.surface, cardStyles.row, style]} />;
}

/** A card with a divider between its children. */
export function DividedCard({ children, ...props }: ViewProps) {
  return (
    <View {...props} style={[cardStyles.surface, cardStyles.divided]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function EmptyCard({ message }: { message: string }) {
  return (
    <Card>
      <AppText tone="muted">{message}</AppText>
    </Card>
  );
}

type SectionProps = PropsWithChildren<{ title: string; action?: ReactNode }>;

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap={action ? 'none' : 'sm'}>
      <Row wrap gap="none">
        <AppText role="heading" aria-level={2} variant="title" style={layoutStyles.grow}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export const cardStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.lg, gap: spacing.md },
  row: { borderRadius: radii.row, padding: spacing.md, gap: spacing.xs },
  divided: { paddingHorizontal: spacing.md },
  dividedItem: { paddingVertical: spacing.md, gap: spacing.sm },
});
