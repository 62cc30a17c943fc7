import { MAX_DOCUMENT_MEGABYTES } from '@sampan/domain/library/api';
import { useTranslation } from 'react-i18next';

import type { ReasonMessages } from '../shared/describeError';

export function useLibraryReasons(): ReasonMessages {
  const { t } = useTranslation();
  return t('library.reasons', { returnObjects: true, limit: MAX_DOCUMENT_MEGABYTES });
}
