import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { GuestAccess } from '../../../domain/network/guest-access';
import { createGuestFormSchema, generateGuestPassword } from '../../../domain/network/guest-form';
import {
  changeGuestCredentials,
  guestAccessQuery,
} from '../../../infrastructure/queries/guest-access.query';
import { ActionButton } from '../../components/ActionButton';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryPlaceholder } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useRouterQuery } from '../../hooks/useRouterQuery';

// On iOS, this keyboard also keeps quotes and dashes from becoming typographic ones.
const ASCII_INPUT = {
  ...VERBATIM_INPUT,
  keyboardType: 'ascii-capable',
  autoComplete: 'off',
} as const;

function GuestAccessForm({ access }: { access: GuestAccess }) {
  const { t } = useTranslation();
  const { platform } = useApp();
  const [isPasswordGenerated, setIsPasswordGenerated] = useState(false);
  const form = useForm({
    resolver: zodResolver(createGuestFormSchema(access)),
    defaultValues: { ssid: access.ssid, password: access.password },
  });
  const save = useRouterMutation(changeGuestCredentials, {
    successMessage: t('network.guestForm.saved'),
    showsErrorInline: true,
  });
  const isOpen = access.security === 'open';

  function fillGeneratedPassword() {
    form.setValue('password', generateGuestPassword(platform.crypto), {
      shouldDirty: true,
      shouldValidate: true,
    });
    setIsPasswordGenerated(true);
  }

  return (
    <FormScreen
      title={t('network.guestForm.title')}
      submitButton={{
        isLoading: save.isPending,
        onPress: form.handleSubmit(changes => save.mutate(changes)),
      }}
      error={save.error}
      isDirty={form.formState.isDirty}
      isComplete={save.isSuccess}
    >
      <FormField
        {...ASCII_INPUT}
        form={form}
        name="ssid"
        label={t('network.guestForm.name')}
        icon="wifi"
      />
      {!isOpen && (
        <>
          <FormField
            {...ASCII_INPUT}
            form={form}
            name="password"
            label={t('network.guest.password')}
            hint={t('network.guestForm.passwordHint')}
            icon="vpn-key"
            isSecret={!isPasswordGenerated}
          />
          <ActionButton
            icon="autorenew"
            label={t('network.guestForm.generate')}
            variant="text"
            onPress={fillGeneratedPassword}
          />
        </>
      )}
      <NoticeCard message={t('network.guestForm.consequence')} />
      {isOpen && <NoticeCard icon="lock-open" message={t('network.guestForm.openHint')} />}
    </FormScreen>
  );
}

export function GuestAccessEditScreen() {
  const { t } = useTranslation();
  const guestAccess = useRouterQuery(guestAccessQuery);
  return guestAccess.data ? (
    <GuestAccessForm access={guestAccess.data} />
  ) : (
    <StackScreen title={t('network.guestForm.title')}>
      <ScrollContent>
        <QueryPlaceholder query={guestAccess} rowCount={2} />
      </ScrollContent>
    </StackScreen>
  );
}
