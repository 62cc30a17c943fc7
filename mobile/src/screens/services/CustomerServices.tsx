import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyCard, Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { useToday } from '../../components/useToday';
import { useAppNavigation } from '../../navigation/routeTypes';
import { useSortedServices } from '../../store/serviceRecords';
import { ServiceRow } from './ServiceRow';

export const CustomerServices = memo(function CustomerServices({
  customerId,
}: {
  customerId: string;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const services = useSortedServices().filter((service) => service.customerId === customerId);

  return (
    <Section
      title={t('services.tab')}
      action={
        <Button
          variant="text"
          icon="add"
          label={t('services.add')}
          onPress={() => navigation.navigate('ServiceCreate', { customerId })}
        />
      }
    >
      <Column gap="sm">
        {services.length === 0 && <EmptyCard message={t('services.empty')} />}
        {services.map((service) => (
          <ServiceRow key={service.id} service={service} today={today} hidesCustomer />
        ))}
      </Column>
    </Section>
  );
});
