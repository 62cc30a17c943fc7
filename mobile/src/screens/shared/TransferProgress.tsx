import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function TransferProgress({ label, progress, onCancel }: TransferProgressProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column fill gap="xs">
        <AppText variant="label" tone="secondary">
          {`${label} ${Math.round(progress * 100)}%`}
        </AppText>
        <ProgressBar label={label} fraction={progress} />
      </Column>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
