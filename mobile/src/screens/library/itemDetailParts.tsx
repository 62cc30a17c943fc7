import { getItemTitle, isVideo } from '@sampan/domain/library/items';
import type { LibraryItem } from '@sampan/domain/library/schema';
import { isManager } from '@sampan/domain/staff/policy';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card, DividedCard, Section } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { layoutStyles } from '../../components/Layout';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useEditLibrary } from '../../store/library';
import { useRecord } from '../../store/records';
import { useActor } from '../../store/session/hooks';
import { DeleteButton } from '../shared/DeleteButton';
import { LastChangedText } from '../shared/recordMarks';
import { useItemFacts } from './useItemFacts';

export function ItemHeading({ item }: { item: LibraryItem }) {
  return (
    <AppText selectable role="heading" aria-level={2} variant="name" style={layoutStyles.shrink}>
      {getItemTitle(item)}
    </AppText>
  );
}

function DeleteItemButton({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editLibrary = useEditLibrary();
  const kind = isVideo(item) ? 'video' : 'document';
  const deleteItem = async () => {
    await editLibrary({ kind: `${kind}.delete`, recordId: item.id });
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <DeleteButton
      title={t(`library.${kind}.deleteTitle`)}
      message={t(`library.${kind}.deleteMessage`)}
      onDelete={deleteItem}
    />
  );
}

/** Everything below the actions of a video or a document. */
export function ItemDetails({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  const canDelete = isManager(useActor());
  const category = useRecord('categories', item.categoryId);
  const facts = useItemFacts(item);

  return (
    <>
      <DividedCard>
        <DetailRow label={t('library.fields.category')} value={category?.name} />
        {facts.map(({ field, text }) => (
          <DetailRow key={field} label={t(`library.fields.${field}`)} value={text} />
        ))}
      </DividedCard>
      {item.description !== '' && (
        <Section title={t('library.fields.description')}>
          <Card>
            <AppText selectable tone="secondary">
              {item.description}
            </AppText>
          </Card>
        </Section>
      )}
      <LastChangedText record={item} />
      {canDelete && <DeleteItemButton item={item} />}
    </>
  );
}
