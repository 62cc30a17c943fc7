import type { CustomerFilters, CustomerScope } from '@sampan/domain/customers/filters';
import { isManager } from '@sampan/domain/staff/policy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { createOptions } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActor } from '../../store/session/hooks';

const STAFF_SCOPES: CustomerScope[] = ['responsible', 'collaborating'];
const MANAGER_SCOPES: CustomerScope[] = ['all', ...STAFF_SCOPES];

interface ScopeSwitchProps {
  scope: CustomerScope;
  onChange: (changes: Partial<CustomerFilters>) => void;
}

export const ScopeSwitch = memo(function ScopeSwitch({ scope, onChange }: ScopeSwitchProps) {
  const { t } = useTranslation();
  const scopes = isManager(useActor()) ? MANAGER_SCOPES : STAFF_SCOPES;
  return (
    <SegmentedControl
      options={createOptions(scopes, (value) => t(`customers.scopes.${value}`))}
      value={scope}
      onChange={(value) => onChange({ scope: value, ownerId: null })}
    />
  );
});
