import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { needsTestCall } from '../../../domain/dialing/callthrough';
import { createCallthroughFormSchema } from '../../../domain/dialing/dialing-forms';
import { formatPhoneNumber } from '../../../domain/phone-number';
import {
  removeCallthrough,
  saveCallthrough,
} from '../../../infrastructure/services/callthrough.service';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DestructiveRow } from '../../components/DestructiveRow';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormField } from '../../components/FormField';
import { NumberedSteps } from '../../components/NumberedSteps';
import { OptionRow } from '../../components/OptionRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useCallthroughConfig } from '../../hooks/useCallthroughConfig';
import { useRegion } from '../../hooks/useRegion';
import type { ScreenProps } from '../../navigation/routes';

const ROUTER_STEPS = ['open', 'numbers', 'pin'] as const;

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
  });
  const removal = useRouterMutation(removeCallthrough, {
    successMessage: t('dialing.callthrough.remove.done'),
  });

  // In an effect, so that the exit guard already knows that the input is saved.
  useEffect(() => {
    if (save.data === 'needsTestCall') {
      navigation.replace('CallthroughTest');
    }
  }, [save.data, navigation]);

  return (
    <StackScreen
      title={t('dialing.callthrough.title')}
      hidesConnectionBanner
      footer={
        <ActionButton
          label={t(
            needsTestCall(config, showLandline.value)
              ? 'dialing.callthrough.continueToTest'
              : 'common.save',
          )}
          isLoading={save.isPending}
          onPress={() => void form.handleSubmit(settings => save.mutate(settings))()}
        />
      }
    >
      <ScrollContent>
        <AppText color="secondaryText">{t('dialing.callthrough.introduction')}</AppText>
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
        <SurfaceCard>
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
        </SurfaceCard>

        <SectionTitle title={t('dialing.callthrough.routerSteps.title')} />
        <SurfaceCard>
          <NumberedSteps
            steps={ROUTER_STEPS.map(step => t(`dialing.callthrough.routerSteps.${step}`))}
          />
        </SurfaceCard>
        {config && (
          <DestructiveRow
            label={t('dialing.callthrough.remove.action')}
            title={t('dialing.callthrough.remove.title')}
            message={t('dialing.callthrough.remove.message')}
            confirmLabel={t('dialing.callthrough.remove.action')}
            onConfirm={removal.mutate}
          />
        )}
      </ScrollContent>
      <FormExitGuard
        isDirty={form.formState.isDirty && !save.isSuccess}
        isSaved={save.data === 'complete' || removal.isSuccess}
      />
    </StackScreen>
  );
}
