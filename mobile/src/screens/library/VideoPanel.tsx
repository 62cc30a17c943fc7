import { isMediaLink } from '@sampan/domain/library/videoLinks';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { cardStyles } from '../../components/Card';
import { Row } from '../../components/Layout';
import { StateView } from '../../components/StateView';
import { openUrl } from '../../services/device/openUrl';
import { useIsOffline } from '../../store/session/hooks';
import { useAction } from '../shared/useAction';
import { VideoPlayer } from './VideoPlayer';

function MessagePanel(props: ComponentProps<typeof StateView>) {
  return (
    <View style={cardStyles.surface}>
      <StateView {...props} />
    </View>
  );
}

interface VideoPanelProps {
  url: string;
  onDurationMeasured: (durationSec: number | null) => void;
}

/** The player, or the reason why there is none. */
export function VideoPanel({ url, onDurationMeasured }: VideoPanelProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const opening = useAction(() => openUrl(url));
  const openButtonProps = {
    icon: 'open-outline',
    label: t('library.video.openLink'),
    onPress: opening.run,
  } as const;

  // A loaded video keeps playing from its buffer through a brief outage.
  if (isOffline && status !== 'ready') {
    return <MessagePanel icon="cloud-offline-outline" title={t('library.needsConnection')} />;
  }
  if (!isMediaLink(url)) {
    return (
      <MessagePanel
        icon="globe-outline"
        title={t('library.video.opensOutside', { site: new URL(url).hostname })}
      >
        <Button {...openButtonProps} />
      </MessagePanel>
    );
  }
  if (status === 'failed') {
    return (
      <MessagePanel icon="alert-circle-outline" title={t('library.video.loadFailed')}>
        <Row wrap>
          <Button label={t('common.retry')} onPress={() => setStatus('loading')} />
          <Button {...openButtonProps} variant="secondary" />
        </Row>
      </MessagePanel>
    );
  }
  return (
    <VideoPlayer
      url={url}
      onError={() => setStatus('failed')}
      onReady={(durationSec) => {
        setStatus('ready');
        onDurationMeasured(durationSec);
      }}
    />
  );
}
