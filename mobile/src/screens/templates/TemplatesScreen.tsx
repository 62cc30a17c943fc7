import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppNavigation } from '../../navigation/routeTypes';
import { TemplateList } from './TemplateList';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollScreen
      footer={
        <Button
          icon="add"
          label={t('templates.add')}
          onPress={() => navigation.navigate('TemplateForm')}
        />
      }
    >
      <TemplateList
        onSelect={({ id }) => navigation.navigate('TemplateForm', { templateId: id })}
      />
    </ScrollScreen>
  );
}
