import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostAddress } from '../../../domain/routers/host-address';
import { DEFAULT_HOST } from '../../../domain/routers/router';
import { addressFormSchema } from '../../../domain/routers/router-forms';
import {
  probeRouter,
  type RouterCandidate,
} from '../../../infrastructure/services/routers/router-probe.service';
import { assertCanAddRouter } from '../../../infrastructure/services/routers/setup.service';
import { FormField } from '../../components/FormField';
import { SectionTitle } from '../../components/SectionTitle';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { DiscoveredRouters } from './DiscoveredRouters';
import { WizardStep } from './WizardStep';

export function FindRouterStep({
  onComplete,
}: {
  onComplete: (candidate: RouterCandidate) => void;
}) {
  const { t } = useTranslation();
  const isFirstRouter = useApp().routers.getState().length === 0;
  const form = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: DEFAULT_HOST },
  });
  const selection = useAppMutation(
    async (app, target: RouterCandidate | HostAddress) => {
      const candidate = 'udn' in target ? target : await probeRouter(app.platform, target);
      assertCanAddRouter(app, candidate);
      return candidate;
    },
    { showsErrorInline: true, onSuccess: onComplete },
  );
  const submitAddress = () => void form.handleSubmit(({ address }) => selection.mutate(address))();

  return (
    <WizardStep
      step={1}
      title={t(isFirstRouter ? 'setup.find.welcome' : 'setup.find.title')}
      message={t('setup.find.message')}
      error={selection.error}
      action={{
        label: t('setup.find.connect'),
        isLoading: selection.isPending,
        onPress: submitAddress,
      }}
    >
      <DiscoveredRouters onSelect={selection.mutate} />
      <SectionTitle title={t('setup.find.manual')} variant="label" />
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="address"
        label={t('setup.find.address')}
        icon="lan"
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={submitAddress}
      />
    </WizardStep>
  );
}
