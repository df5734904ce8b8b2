import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { NEW_PROFILE_ID, NEW_PROFILE_SETTINGS } from '../../../domain/parental-control/profile';
import {
  addProfile,
  createProfileSettingsQuery,
} from '../../../infrastructure/queries/profiles.query';
import { EmptyView } from '../../components/EmptyView';
import { FormScreen } from '../../components/FormScreen';
import { QueryContent } from '../../components/QueryContent';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useRouterPageAction } from '../../hooks/useRouterPageAction';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileNameField, useProfileNameForm } from './ProfileNameField';
import { ProfileRules } from './ProfileRules';

export function NewProfileScreen({ navigation }: ScreenProps<'NewProfile'>) {
  const { t } = useTranslation();
  const routerPageAction = useRouterPageAction();
  // Reading the empty form shows whether a profile can be created before anything is typed.
  const emptyForm = useRouterQuery(createProfileSettingsQuery(NEW_PROFILE_ID));
  const [settings, setSettings] = useState(NEW_PROFILE_SETTINGS);
  const form = useProfileNameForm();
  const save = useRouterMutation(addProfile, {
    successMessage: t('family.profile.created'),
    showsErrorInline: true,
  });
  const submitForm = form.handleSubmit(({ name }) => save.mutate({ ...settings, name }));
  const isUnavailable =
    !emptyForm.data &&
    (emptyForm.isSuccess || hasErrorCode(emptyForm.error, 'unexpectedProfileForm'));

  return (
    <FormScreen
      title={t('family.profile.create')}
      submitButton={{ isLoading: save.isPending, onPress: submitForm }}
      hidesFooter={!emptyForm.data}
      error={save.error}
      isDirty={form.formState.isDirty || settings !== NEW_PROFILE_SETTINGS}
      isComplete={save.isSuccess}
      onComplete={() =>
        save.data && navigation.replace('ProfileAssignment', { profileId: save.data.id })
      }
    >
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
              <ProfileNameField form={form} />
              <ProfileRules
                settings={settings}
                isReadOnly={false}
                onChange={changes => setSettings({ ...settings, ...changes })}
              />
            </>
          )}
        </QueryContent>
      )}
    </FormScreen>
  );
}
