import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { LoadingView, StateView } from '../../components/StateView';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useHandOverJob } from '../../store/handOver';
import { useCoverage } from '../../store/records';
import { ListEmptyState } from '../shared/recordStates';
import { useAction } from '../shared/useAction';
import { HandOverForm } from './HandOverForm';

export function HandOverScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLoaded } = useCoverage('customers');
  const { unfinishedJobId, progress, startJob, resumeJob } = useHandOverJob();
  const { run, isBusy, errorMessage } = useAction((task: () => Promise<void>) => task(), {
    showsErrorInline: true,
  });

  if (progress?.hasEnded) {
    const isComplete = progress.completedCount === progress.totalCount;
    return (
      <StateView
        icon={isComplete ? 'checkmark-done' : 'warning-outline'}
        title={t(isComplete ? 'handOver.finished' : 'handOver.endedEarly')}
        message={t('handOver.progress', progress)}
      >
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </StateView>
    );
  }

  if (unfinishedJobId) {
    return (
      <ScrollScreen>
        {progress && (
          <Card>
            <AppText variant="strong">{t('handOver.progress', progress)}</AppText>
            <ProgressBar
              label={t('handOver.title')}
              fraction={progress.completedCount / progress.totalCount}
            />
          </Card>
        )}
        {isBusy ? (
          <LoadingView />
        ) : (
          <>
            <Callout tone="warning" message={t('handOver.interrupted')} />
            <ErrorCallout message={errorMessage} />
            <Button
              label={t('handOver.resume')}
              onPress={() => run(() => resumeJob(unfinishedJobId))}
            />
          </>
        )}
      </ScrollScreen>
    );
  }

  // "All of one person's customers" must not mean only the ones downloaded so far.
  if (!isLoaded) return <ListEmptyState collection="customers" isFiltered={false} />;
  return (
    <HandOverForm
      isBusy={isBusy}
      errorMessage={errorMessage}
      onStart={(request) => run(() => startJob(request))}
    />
  );
}
