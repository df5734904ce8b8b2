import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { needsTestCall } from '../../../domain/dialing/callthrough';
import { createCallthroughFormSchema } from '../../../domain/dialing/dialing-forms';
import { formatPhoneNumber } from '../../../domain/phone-number';
import {
  removeCallthrough,
  saveCallthrough,
} from '../../../infrastructure/services/dialing/callthrough.service';
import { AppText } from '../../components/AppText';
import { CardTitle } from '../../components/CardTitle';
import { DestructiveRow } from '../../components/DestructiveRow';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { NumberedSteps } from '../../components/NumberedSteps';
import { OptionRow } from '../../components/OptionRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useCallthroughConfig } from '../../hooks/useCallthroughConfig';
import { useRegion } from '../../hooks/useRegion';
import type { ScreenProps } from '../../navigation/routes';

const ROUTER_STEPS = ['open', 'numbers', 'pin'] as const;

function RouterSteps() {
  const { t } = useTranslation('translation', { keyPrefix: 'dialing.callthrough.routerSteps' });
  return (
    <SurfaceCard>
      <CardTitle title={t('title')} />
      <NumberedSteps steps={ROUTER_STEPS.map(step => t(step))} />
    </SurfaceCard>
  );
}

export function CallthroughScreen({ navigation }: ScreenProps<'Callthrough'>) {
  const { t } = useTranslation();
  const region = useRegion();
  const config = useCallthroughConfig();
  const form = useForm({
    resolver: zodResolver(createCallthroughFormSchema(region, config !== null)),
    defaultValues: {
      accessNumber: formatPhoneNumber(config?.accessNumber ?? '', region),
      pin: '',
      showLandline: config?.showLandline ?? true,
    },
  });
  const { field: showLandline } = useController({ control: form.control, name: 'showLandline' });
  const save = useRouterMutation(saveCallthrough, {
    successMessage: t('dialing.callthrough.saved'),
    showsErrorInline: true,
  });
  const removal = useRouterMutation(removeCallthrough, {
    successMessage: t('dialing.callthrough.remove.done'),
  });

  return (
    <FormScreen
      title={t('dialing.callthrough.title')}
      worksOffline
      submitButton={{
        label: t(
          needsTestCall(config, showLandline.value)
            ? 'dialing.callthrough.continueToTest'
            : 'common.save',
        ),
        isLoading: save.isPending,
        onPress: form.handleSubmit(settings => save.mutate(settings)),
      }}
      error={save.error}
      isDirty={form.formState.isDirty}
      isComplete={save.isSuccess || removal.isSuccess}
      onComplete={() =>
        save.data === 'needsTestCall' ? navigation.replace('CallthroughTest') : navigation.goBack()
      }
    >
      <AppText color="secondaryText">{t('dialing.callthrough.introduction')}</AppText>
      {!config && <RouterSteps />}
      <FormField
        form={form}
        name="accessNumber"
        label={t('dialing.callthrough.accessNumber')}
        hint={t('dialing.callthrough.accessNumberHint')}
        icon="call"
        inputMode="tel"
      />
      <FormField
        form={form}
        name="pin"
        label={t('dialing.callthrough.pin')}
        hint={t(config ? 'dialing.callthrough.storedPinHint' : 'dialing.callthrough.pinHint')}
        placeholder={config ? '••••' : undefined}
        icon="lock"
        inputMode="numeric"
        autoComplete="off"
        isSecret
      />

      <SectionTitle title={t('dialing.callthrough.shownNumber')} />
      <OptionRow
        title={t('dialing.callthrough.landline')}
        isSelected={showLandline.value}
        onPress={() => showLandline.onChange(true)}
      />
      <OptionRow
        title={t('dialing.callthrough.unknown')}
        subtitle={needsTestCall(config, false) ? t('dialing.callthrough.needsTest') : undefined}
        isSelected={!showLandline.value}
        onPress={() => showLandline.onChange(false)}
      />

      {config && <RouterSteps />}
      {config && (
        <DestructiveRow
          label={t('dialing.callthrough.remove.action')}
          title={t('dialing.callthrough.remove.title')}
          message={t('dialing.callthrough.remove.message')}
          confirmLabel={t('dialing.callthrough.remove.action')}
          onConfirm={removal.mutate}
        />
      )}
    </FormScreen>
  );
}
