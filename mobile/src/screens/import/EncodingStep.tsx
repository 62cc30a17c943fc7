import { LEGACY_ENCODINGS, type LegacyEncoding } from '@sampan/domain/import/schema';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { InspectionOf } from '../../store/useImportWizard';
import { StepHeading, type RequestStatus } from './stepParts';

interface EncodingStepProps {
  status: RequestStatus;
  fileName: string;
  choices: InspectionOf<'needsEncoding'>['choices'];
  onChooseEncoding: (encoding: LegacyEncoding) => void;
  onChooseFile: () => void;
}

export function EncodingStep({
  status,
  fileName,
  choices,
  onChooseEncoding,
  onChooseFile,
}: EncodingStepProps) {
  const { t } = useTranslation();

  const renderChoice = (encoding: LegacyEncoding) => {
    const choice = choices.find((candidate) => candidate.encoding === encoding);
    return (
      <PressableCard
        key={encoding}
        disabled={!choice || status.isBusy}
        onPress={() => onChooseEncoding(encoding)}
      >
        <Row>
          <Column fill gap="xs">
            <AppText variant="title">{t(`import.encodings.${encoding}`)}</AppText>
            <AppText tone="secondary">
              {choice ? choice.samples.join('\n') : t('import.encodingMismatch')}
            </AppText>
          </Column>
          {choice && <Icon name="chevron-forward" tone="muted" />}
        </Row>
      </PressableCard>
    );
  };

  const footer = (
    <>
      <ErrorCallout message={status.errorMessage} />
      <Button
        variant="secondary"
        label={t('import.chooseAnotherFile')}
        isBusy={status.isBusy}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StepHeading step="file" detail={fileName} />
      <Callout tone="warning" message={t('import.encodingMessage')} />
      {LEGACY_ENCODINGS.map(renderChoice)}
    </ScrollScreen>
  );
}
