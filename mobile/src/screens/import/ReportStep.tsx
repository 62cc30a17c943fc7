import type { ImportReport } from '@sampan/domain/import/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { ScreenFooter } from '../../components/ScrollScreen';
import { useAppNavigation } from '../../navigation/routeTypes';
import { ReportList } from './ReportList';
import { StepHeading, type RequestStatus } from './stepParts';

interface ReportStepProps {
  status: RequestStatus;
  report: ImportReport;
  onChooseFile: () => void;
}

export function ReportStep({ status, report, onChooseFile }: ReportStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ReportList
        heading={<StepHeading step="report" />}
        report={report}
        newCountLabel={t('import.counts.added')}
      >
        <Button variant="secondary" label={t('import.chooseAnotherFile')} onPress={onChooseFile} />
      </ReportList>
      <ScreenFooter>
        <ErrorCallout message={status.errorMessage} />
        <Button
          label={t('import.viewCustomers')}
          onPress={() => navigation.popTo('Home', { screen: 'Customers' })}
        />
      </ScreenFooter>
    </>
  );
}
