import type { CategoryKind } from '@sampan/domain/library/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DividedCard } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useRouteParams } from '../../navigation/routeTypes';
import { useCategories, useEditLibrary } from '../../store/library';
import { ListEmptyState } from '../shared/recordStates';
import { useAction } from '../shared/useAction';
import { CategoryNameModal } from './CategoryNameModal';
import { CategoryRow } from './CategoryRow';
import { KindSwitch } from './KindSwitch';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const editLibrary = useEditLibrary();
  // A link can carry any text.
  const initialKind = useRouteParams<'Categories'>()?.kind === 'document' ? 'document' : 'video';
  const [kind, setKind] = useState<CategoryKind>(initialKind);
  const [isAdding, setIsAdding] = useState(false);
  const categories = useCategories(kind);
  const move = useAction((recordId: string, index: number) =>
    editLibrary({ kind: 'category.move', recordId, index }),
  );

  return (
    <ScrollScreen
      footer={
        <Button icon="add" label={t('library.categories.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <KindSwitch value={kind} onChange={setKind} />
      {categories.length === 0 ? (
        <ListEmptyState collection="categories" isFiltered={false}>
          <StateView
            icon="pricetags-outline"
            title={t('library.categories.empty')}
            message={t('library.categories.emptyHint')}
          />
        </ListEmptyState>
      ) : (
        <DividedCard>
          {categories.map((category, index) => (
            <CategoryRow
              key={category.id}
              category={category}
              canMoveUp={!move.isBusy && index > 0}
              canMoveDown={!move.isBusy && index < categories.length - 1}
              onMove={(offset) => move.run(category.id, index + offset)}
            />
          ))}
        </DividedCard>
      )}
      {isAdding && <CategoryNameModal kind={kind} onClose={() => setIsAdding(false)} />}
    </ScrollScreen>
  );
}
