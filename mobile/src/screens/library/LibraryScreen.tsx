import type { CategoryKind, LibraryItem } from '@sampan/domain/library/schema';
import { isManager } from '@sampan/domain/staff/policy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useActor } from '../../store/session/hooks';
import { KindSwitch } from './KindSwitch';
import { LibraryList } from './LibraryList';

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = isManager(useActor());
  const [kind, setKind] = useState<CategoryKind>('video');

  const openDetail = ({ id }: LibraryItem) =>
    kind === 'video'
      ? navigation.navigate('VideoDetail', { videoId: id })
      : navigation.navigate('DocumentDetail', { documentId: id });
  const openForm = (categoryId: string | null) =>
    navigation.navigate(
      kind === 'video' ? 'VideoCreate' : 'DocumentCreate',
      categoryId ? { categoryId } : undefined,
    );

  return (
    <LibraryList
      kind={kind}
      header={<KindSwitch value={kind} onChange={setKind} />}
      onSelect={openDetail}
      onAdd={canEdit ? openForm : undefined}
      searchAction={
        canEdit && (
          <IconButton
            icon="pricetags-outline"
            variant="secondary"
            label={t('library.categories.manage')}
            onPress={() => navigation.navigate('Categories', { kind })}
          />
        )
      }
    />
  );
}
