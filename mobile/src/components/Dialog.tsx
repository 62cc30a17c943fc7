import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { ModalFrame } from './ModalFrame';

type DialogProps = PropsWithChildren<{ title: string; message?: string; onClose: () => void }>;

/** `children` are the dialog's buttons. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  return (
    <ModalFrame label={title} onClose={onClose} style={styles.frame}>
      <Card style={styles.card}>
        <ScrollView>
          <Column gap="sm">
            <AppText role="heading" aria-level={2} variant="name">
              {title}
            </AppText>
            {message !== undefined && <AppText tone="secondary">{message}</AppText>}
          </Column>
        </ScrollView>
        <Row wrap>{children}</Row>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', padding: spacing.xl },
  card: { maxHeight: '85%', borderRadius: radii.sheet, padding: 20, gap: spacing.lg },
});
