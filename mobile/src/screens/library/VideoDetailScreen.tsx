import type { Video } from '@sampan/domain/library/schema';
import { isManager } from '@sampan/domain/staff/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/Toast';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { shareLink } from '../../services/device/shareLink';
import { reportError } from '../../services/reportError';
import { RemoteUnavailableError } from '../../services/sync/errors';
import { useEditLibrary } from '../../store/library';
import { useRecord } from '../../store/records';
import { useActor } from '../../store/session/hooks';
import { MissingRecordView } from '../shared/recordStates';
import { useAction } from '../shared/useAction';
import { ItemDetails, ItemHeading } from './itemDetailParts';
import { VideoPanel } from './VideoPanel';

function VideoDetail({ video }: { video: Video }) {
  const { id: videoId, url } = video;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = isManager(useActor());
  const editLibrary = useEditLibrary();
  const [measuredDurationSec, setMeasuredDurationSec] = useState<number | null>(null);
  const sharing = useAction(async () => {
    if ((await shareLink(url)) === 'copied') showToast(t('library.video.linkCopied'));
  });

  /** Only a player can measure a video, so a manager's player stores the result for the list. */
  const recordDuration = (durationSec: number | null) => {
    setMeasuredDurationSec(durationSec);
    if (!canEdit || durationSec === null || durationSec === video.durationSec) return;
    editLibrary({ kind: 'video.setDuration', recordId: videoId, url, durationSec }).catch(
      (error: unknown) => {
        // Without a connection, the next viewing stores it.
        if (!(error instanceof RemoteUnavailableError))
          reportError('store a video duration', error);
      },
    );
  };

  return (
    <ScrollScreen>
      <VideoPanel url={url} onDurationMeasured={recordDuration} />
      <ItemHeading item={video} />
      <Row wrap>
        <Button
          fill
          variant="info"
          icon="share-social"
          label={t('library.video.shareLink')}
          onPress={sharing.run}
        />
        {canEdit && (
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('VideoEdit', { videoId })}
          />
        )}
      </Row>
      <ItemDetails item={{ ...video, durationSec: measuredDurationSec ?? video.durationSec }} />
    </ScrollScreen>
  );
}

export function VideoDetailScreen() {
  const { videoId } = useRouteParams<'VideoDetail'>();
  const video = useRecord('videos', videoId);
  if (!video) return <MissingRecordView collection="videos" id={videoId} />;
  return <VideoDetail key={video.url} video={video} />;
}
