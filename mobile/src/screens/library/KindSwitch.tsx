import { CATEGORY_KINDS, type CategoryKind } from '@sampan/domain/library/schema';
import { useTranslation } from 'react-i18next';

import { createOptions } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';

export function KindSwitch(props: { value: CategoryKind; onChange: (kind: CategoryKind) => void }) {
  const { t } = useTranslation();
  const options = createOptions(CATEGORY_KINDS, (kind) => t(`library.${kind}.segment`));
  return <SegmentedControl {...props} options={options} />;
}
