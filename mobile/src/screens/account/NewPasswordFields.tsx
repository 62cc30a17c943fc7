import { PASSWORD_RULES, type NewPassword } from '@sampan/domain/staff/password';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, layoutStyles, Row } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { PasswordField } from './PasswordField';

/** Tells iOS which passwords to suggest. */
const IOS_PASSWORD_RULES =
  'minlength: 8; required: lower, upper; required: digit; allowed: ascii-printable;';

/** A password manager saves the new password under the user name in this field. */
export function AccountEmailField({ email }: { email: string }) {
  const { t } = useTranslation();
  return (
    <TextField readOnly label={t('account.email')} defaultValue={email} autoComplete="username" />
  );
}

function RuleRow({ label, isMet }: { label: string; isMet: boolean }) {
  const { t } = useTranslation();
  const tone = isMet ? 'success' : 'muted';
  const value = t(isMet ? 'account.rules.met' : 'account.rules.notMet');
  return (
    <Row accessible role="listitem" aria-label={t('common.labelledValue', { label, value })}>
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} tone={tone} size={16} />
      <AppText variant="caption" tone={tone} style={layoutStyles.fill}>
        {label}
      </AppText>
    </Row>
  );
}

/** Requires a `FormProvider`. A form with a `currentPassword` field shows one more rule. */
export function NewPasswordFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<NewPassword & { currentPassword?: string }>();
  const { newPassword = '', currentPassword } = useWatch({ control });

  return (
    <>
      <Column gap="sm">
        <PasswordField
          control={control}
          name="newPassword"
          label={t('account.newPassword')}
          autoComplete="new-password"
          passwordRules={IOS_PASSWORD_RULES}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <Column role="list" gap="xs">
          {PASSWORD_RULES.map(({ name, isMet }) => (
            <RuleRow key={name} label={t(`account.rules.${name}`)} isMet={isMet(newPassword)} />
          ))}
          {currentPassword !== undefined && (
            <RuleRow
              label={t('account.rules.different')}
              isMet={newPassword !== '' && newPassword !== currentPassword}
            />
          )}
        </Column>
      </Column>
      <PasswordField
        control={control}
        name="confirmation"
        label={t('account.confirmPassword')}
        autoComplete="new-password"
      />
    </>
  );
}
