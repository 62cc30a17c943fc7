import type { Locale } from '@sampan/domain/staff/schema';
import type { Template } from '@sampan/domain/templates/schema';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateView } from '../../components/StateView';
import { useTable } from '../../store/records';
import { LANGUAGE_OPTIONS } from '../account/LanguageSwitch';
import { ListEmptyState } from '../shared/recordStates';

interface TemplateListProps {
  locale: Locale;
  onChangeLocale: (locale: Locale) => void;
  /** Replaces the placeholders in the previews. */
  fillNames?: (text: string) => string;
  onSelect: (template: Template) => void;
}

export function TemplateList({
  locale,
  onChangeLocale,
  fillNames = (text) => text,
  onSelect,
}: TemplateListProps) {
  const { t } = useTranslation();
  const templates = [...useTable('templates').values()]
    .filter((template) => template.locale === locale)
    .sort((first, second) => first.createdAt - second.createdAt);

  return (
    <Column gap="sm">
      <SegmentedControl options={LANGUAGE_OPTIONS} value={locale} onChange={onChangeLocale} />
      {templates.map((template) => (
        <PressableCard key={template.id} onPress={() => onSelect(template)}>
          <AppText variant="title">{fillNames(template.title)}</AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {fillNames(template.body).replace(/\s+/g, ' ')}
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
