import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Router } from '../../../domain/routers/router';
import { routerFormSchema, type RouterSettings } from '../../../domain/routers/router-forms';
import { readCurrentSsid } from '../../../infrastructure/connection/phone-location';
import { updateRouter } from '../../../infrastructure/services/routers/routers.service';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';

function toFormValues({
  name,
  homeSsid = '',
  localHost,
  lanAddress = '',
  remoteHost = '',
  port,
  webPort,
  remotePort,
}: Router) {
  return {
    name,
    homeSsid,
    localHost,
    lanAddress,
    remoteHost,
    port: String(port),
    webPort: String(webPort),
    remotePort: String(remotePort),
  };
}

export function RouterEditScreen({ navigation, route }: ScreenProps<'RouterEdit'>) {
  const { routerId } = route.params;
  const { t } = useTranslation();
  const { routers, platform } = useApp();
  const router = useStore(routers, () => routers.getRouter(routerId));
  const form = useForm({
    resolver: zodResolver(routerFormSchema),
    defaultValues: toFormValues(router),
  });
  const save = useAppMutation(
    (app, settings: RouterSettings) => updateRouter(app, routerId, settings),
    { successMessage: t('routers.edit.saved'), showsErrorInline: true },
  );
  const ssidLookup = useAppMutation(async () => {
    await platform.permissions.request('location');
    const ssid = await readCurrentSsid(platform);
    if (ssid) {
      form.setValue('homeSsid', ssid, { shouldDirty: true, shouldValidate: true });
    } else {
      form.setError('homeSsid', { message: 'routers.edit.ssidUnavailable' });
    }
  });
  const hostField = { ...VERBATIM_INPUT, form, inputMode: 'url' } as const;
  const portField = { form, icon: 'tag', inputMode: 'numeric' } as const;

  return (
    <FormScreen
      title={t('routers.edit.title')}
      worksOffline
      submitButton={{
        isLoading: save.isPending,
        onPress: form.handleSubmit(settings => save.mutate(settings)),
      }}
      error={save.error}
      isDirty={form.formState.isDirty}
      isComplete={save.isSuccess}
    >
      <FormField form={form} name="name" label={t('common.name')} icon="home" />
      <RowGroup>
        <SettingsRow
          icon="person"
          title={t('routers.edit.login')}
          subtitle={router.username}
          onPress={() => navigation.navigate('RouterLogin', { routerId })}
        />
      </RowGroup>

      <SectionTitle title={t('routers.edit.atHome')} />
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="homeSsid"
        label={t('routers.edit.homeSsid')}
        hint={t('routers.edit.homeSsidHint')}
        icon="wifi"
        control={
          <IconButton
            icon="my-location"
            color="primary"
            label={t('routers.edit.useCurrentSsid')}
            onPress={ssidLookup.mutate}
          />
        }
      />
      <FormField
        {...hostField}
        name="localHost"
        label={t('routers.edit.localHost')}
        icon="router"
      />
      <FormField
        {...hostField}
        name="lanAddress"
        label={t('routers.edit.lanAddress')}
        hint={t('routers.edit.lanAddressHint')}
        icon="lan"
      />
      <FormField {...portField} name="port" label={t('routers.edit.port')} />
      <FormField {...portField} name="webPort" label={t('routers.edit.webPort')} />

      <SectionTitle title={t('routers.edit.away')} />
      <FormField
        {...hostField}
        name="remoteHost"
        label={t('routers.edit.remoteHost')}
        hint={t('routers.edit.remoteHostHint')}
        icon="public"
      />
      <FormField {...portField} name="remotePort" label={t('routers.edit.remotePort')} />
    </FormScreen>
  );
}
