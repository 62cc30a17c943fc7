import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTintStyle, radii, spacing, type Tone } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './Layout';
import { useErrorAnnouncement } from './useErrorAnnouncement';

interface CalloutProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

/** A tinted strip of text. Screen readers announce the danger tone at once. */
export function Callout({ message, tone = 'info', icon, action }: CalloutProps) {
  useErrorAnnouncement(tone === 'danger' ? message : undefined);
  const defaultIcon = tone === 'info' ? 'information-circle-outline' : 'alert-circle-outline';
  return (
    <Row
      wrap
      gap="none"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.strip, getTintStyle(tone)]}
    >
      <Row style={[layoutStyles.grow, styles.message]}>
        <Icon name={icon ?? defaultIcon} tone={tone} size={16} />
        <AppText variant="label" tone={tone} style={layoutStyles.shrink}>
          {message}
        </AppText>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'flex-end', borderRadius: radii.chip },
  // An action that needs more than the remaining width moves below the message.
  message: { flexBasis: '62%', paddingHorizontal: spacing.sm + 2, paddingVertical: spacing.sm },
});

/** Renders nothing without a `message`. */
export function ErrorCallout({ message }: { message: string | undefined }) {
  return message === undefined ? null : <Callout tone="danger" message={message} />;
}
