import { listTemplateChannels } from '@sampan/domain/contact/contactLinks';
import { fillTemplate } from '@sampan/domain/templates/fillTemplate';
import type { Template } from '@sampan/domain/templates/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import { useLocale } from '../../config/i18n';
import { useAppNavigation, useRouteParams } from '../../navigation/routeTypes';
import { useRecord } from '../../store/records';
import { useProfile } from '../../store/session/hooks';
import { InsetNote } from '../follow-ups/followUpParts';
import { MissingRecordView } from '../shared/recordStates';
import { TemplateList } from '../templates/TemplateList';
import { CHANNEL_BUTTONS } from './ContactButtons';
import { useContactCustomer } from './useContactCustomer';

export function UseTemplateScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactCustomer = useContactCustomer();
  const sender = useProfile().displayName;
  const { customerId } = useRouteParams<'UseTemplate'>();
  const customer = useRecord('customers', customerId);
  const [locale, setLocale] = useState(useLocale());
  const [template, setTemplate] = useState<Template>();

  if (!customer) return <MissingRecordView collection="customers" id={customerId} />;
  if (customer.noMarketingAt !== null)
    return <StateView icon="ban" title={t('customers.noMarketingHint')} />;

  const fillNames = (text: string) => fillTemplate(text, { customer: customer.name, sender });
  if (!template) {
    return (
      <ScrollScreen>
        <TemplateList
          locale={locale}
          onChangeLocale={setLocale}
          fillNames={fillNames}
          onSelect={setTemplate}
        />
      </ScrollScreen>
    );
  }

  const message = { subject: fillNames(template.title), body: fillNames(template.body) };
  const channelButtons = listTemplateChannels(customer).map((channel) => (
    <Button
      key={channel}
      fill
      {...CHANNEL_BUTTONS[channel]}
      label={t(`customers.channels.${channel}`)}
      onPress={() => {
        navigation.goBack();
        void contactCustomer(customer, channel, message);
      }}
    />
  ));

  return (
    <ScrollScreen footer={<Row wrap>{channelButtons}</Row>}>
      <Section title={t('templates.preview')}>
        <Card>
          <AppText variant="strong">{message.subject}</AppText>
          <InsetNote note={message.body} />
        </Card>
      </Section>
      <Button
        variant="text"
        label={t('templates.chooseAnother')}
        onPress={() => setTemplate(undefined)}
      />
    </ScrollScreen>
  );
}
