import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../config/theme';

interface VideoPlayerProps {
  url: string;
  /** `durationSec` is null for a live stream. */
  onReady: (durationSec: number | null) => void;
  onError: () => void;
}

const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' } as const;

export function VideoPlayer({ url, onReady, onError }: VideoPlayerProps) {
  const { t } = useTranslation();
  const player = useVideoPlayer(url);
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(false);

  const reportStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'error') onError();
    if (status === 'readyToPlay') {
      const { duration } = player;
      onReady(Number.isFinite(duration) && duration >= 1 ? Math.round(duration) : null);
    }
  });
  useEffect(() => {
    // A native player starts loading when it is created, and may have failed already.
    reportStatus(player.status);
    const subscription = player.addListener('statusChange', ({ status }) => reportStatus(status));
    return () => subscription.remove();
  }, [player]);
  // A covered screen stays mounted.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  const startPlayback = () => {
    setHasStarted(true);
    player.play();
  };

  return (
    <View style={[cardStyles.surface, styles.frame]}>
      <VideoView
        playsInline
        player={player}
        nativeControls={hasStarted}
        fullscreenOptions={FULLSCREEN_OPTIONS}
        contentFit="contain"
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
        style={styles.video}
      />
      {!hasStarted && (
        <Touchable
          aria-label={t('library.video.play')}
          onPress={startPlayback}
          style={[StyleSheet.absoluteFill, styles.overlay]}
        >
          <View style={styles.playButton}>
            <Icon name="play" tone="primary" size={28} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, overflow: 'hidden', backgroundColor: colors.inset },
  video: { width: '100%', height: '100%' },
  overlay: { alignItems: 'center' },
  playButton: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
});
