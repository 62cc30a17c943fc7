import type { Template } from '@sampan/domain/templates/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import { useLocale } from '../../config/i18n';
import { useTable } from '../../store/records';
import { LANGUAGE_OPTIONS } from '../account/LanguageSwitch';
import { ListEmptyState } from '../shared/recordStates';

export function TemplateList({ onSelect }: { onSelect: (template: Template) => void }) {
  const { t } = useTranslation();
  const [locale, setLocale] = useState(useLocale());
  const templates = [...useTable('templates').values()]
    .filter((template) => template.locale === locale)
    .sort((first, second) => first.createdAt - second.createdAt);

  return (
    <Column gap="sm">
      <SegmentedControl options={LANGUAGE_OPTIONS} value={locale} onChange={setLocale} />
      {templates.map((template) => (
        <PressableCard key={template.id} onPress={() => onSelect(template)}>
          <AppText variant="title">{template.title}</AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {template.body}
          </AppText>
        </PressableCard>
      ))}
      {templates.length === 0 && (
        <ListEmptyState collection="templates" isFiltered={false}>
          <StateView
            icon="chatbox-ellipses-outline"
            title={t('templates.empty')}
            message={t('templates.emptyHint')}
          />
        </ListEmptyState>
      )}
    </Column>
  );
}
