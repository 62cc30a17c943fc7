import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useLocale } from '../../config/i18n';
import { useAppNavigation } from '../../navigation/routeTypes';
import { TemplateList } from './TemplateList';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [locale, setLocale] = useState(useLocale());
  return (
    <ScrollScreen
      footer={
        <Button
          icon="add"
          label={t('templates.add')}
          onPress={() => navigation.navigate('TemplateForm', { locale })}
        />
      }
    >
      <TemplateList
        locale={locale}
        onChangeLocale={setLocale}
        onSelect={({ id }) => navigation.navigate('TemplateForm', { templateId: id })}
      />
    </ScrollScreen>
  );
}
