import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice, NoticeCard } from '../../components/NoticeCard';
import { OptionSheet } from '../../components/OptionSheet';
import { VERBATIM_INPUT } from '../../components/TextField';
import { formatClock } from '../../hooks/useFormat';
import type { useLoginForm } from './useLoginForm';

interface LoginFieldsProps {
  login: ReturnType<typeof useLoginForm>;
  usernames?: string[];
}

export function LoginFields({
  login: { form, error, lockoutSec, submitAction },
  usernames = [],
}: LoginFieldsProps) {
  const { t } = useTranslation();
  const [isChoosingUser, setIsChoosingUser] = useState(false);

  return (
    <>
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="username"
        label={t('setup.login.username')}
        icon="person"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
        control={
          usernames.length > 1 && (
            <IconButton
              icon="expand-more"
              color="secondaryText"
              label={t('setup.login.chooseUser')}
              onPress={() => setIsChoosingUser(true)}
            />
          )
        }
      />
      <FormField
        form={form}
        name="password"
        label={t('setup.login.password')}
        icon="lock"
        isSecret
        autoComplete="current-password"
        enterKeyHint="go"
        error={hasErrorCode(error, 'loginFailed') ? t('errors.loginFailed') : undefined}
        onSubmitEditing={submitAction.onPress}
      />
      {lockoutSec > 0 && (
        <NoticeCard
          icon="lock-clock"
          tone="warning"
          title={t('connection.lockedOut.title')}
          message={t('connection.lockedOut.message', { countdown: formatClock(lockoutSec) })}
        />
      )}
      {!hasErrorCode(error, 'loginFailed', 'lockedOut') && <ErrorNotice error={error} />}
      {isChoosingUser && (
        <OptionSheet
          title={t('setup.login.chooseUser')}
          options={usernames.map(username => ({
            value: username,
            label: username,
            icon: 'person',
          }))}
          selectedValue={form.getValues('username')}
          onSelect={username => form.setValue('username', username, { shouldDirty: true })}
          onClose={() => setIsChoosingUser(false)}
        />
      )}
    </>
  );
}
