import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import {
  NEW_PROFILE_ID,
  NEW_PROFILE_SETTINGS,
  profileNameFormSchema,
} from '../../../domain/parental-control/profile';
import {
  addProfile,
  createProfileSettingsQuery,
} from '../../../infrastructure/queries/profiles.query';
import { ActionButton } from '../../components/ActionButton';
import { EmptyView } from '../../components/EmptyView';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormField } from '../../components/FormField';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { ProfileRules } from './ProfileRules';
import { useRouterPageAction } from './RouterPageNotice';

export function NewProfileScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const routerPageAction = useRouterPageAction();
  // Reading the empty form shows whether a profile can be created before anything is typed.
  const emptyForm = useRouterQuery(createProfileSettingsQuery(NEW_PROFILE_ID));
  const [settings, setSettings] = useState(NEW_PROFILE_SETTINGS);
  const form = useForm({
    resolver: zodResolver(profileNameFormSchema),
    defaultValues: { name: '' },
  });
  const save = useRouterMutation(addProfile, { successMessage: t('family.profile.created') });
  const submitForm = form.handleSubmit(({ name }) => save.mutate({ ...settings, name }));
  const isUnavailable =
    !emptyForm.data &&
    (emptyForm.isSuccess || hasErrorCode(emptyForm.error, 'unexpectedProfileForm'));

  return (
    <StackScreen
      title={t('family.profile.create')}
      footer={
        emptyForm.data && (
          <ActionButton
            label={t('common.save')}
            isDisabled={isOffline}
            isLoading={save.isPending}
            onPress={() => void submitForm()}
          />
        )
      }
    >
      <ScrollContent>
        {isUnavailable ? (
          <EmptyView
            icon="info"
            title={t('common.errorTitles.unavailable')}
            message={t('family.profile.creationUnavailable')}
            action={routerPageAction}
          />
        ) : (
          <QueryContent query={emptyForm} rowCount={4}>
            {() => (
              <>
                <FormField
                  form={form}
                  name="name"
                  label={t('family.profile.name')}
                  icon="person"
                  autoCapitalize="words"
                  autoCorrect={false}
                />
                <ProfileRules
                  settings={settings}
                  isReadOnly={false}
                  onChange={changes => setSettings({ ...settings, ...changes })}
                />
              </>
            )}
          </QueryContent>
        )}
      </ScrollContent>
      <FormExitGuard
        isDirty={form.formState.isDirty || settings !== NEW_PROFILE_SETTINGS}
        isSaved={save.isSuccess}
      />
    </StackScreen>
  );
}
