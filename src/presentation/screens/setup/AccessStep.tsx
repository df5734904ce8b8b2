import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_HTTPS_PORT } from '../../../domain/routers/router';
import { accessFormSchema, type AccessSettings } from '../../../domain/routers/router-forms';
import type { VerifiedLogin } from '../../../infrastructure/services/routers/setup.service';
import { FormField } from '../../components/FormField';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { CandidateRow } from './CandidateRow';
import { WizardStep } from './WizardStep';

export function AccessStep({
  login: { candidate, remoteAccess },
  onComplete,
}: {
  login: VerifiedLogin;
  onComplete: (settings: AccessSettings) => void;
}) {
  const { t } = useTranslation();
  const isFirstRouter = useApp().routers.getState().length === 0;
  const form = useForm({
    resolver: zodResolver(accessFormSchema),
    defaultValues: {
      name: isFirstRouter ? t('setup.access.defaultName') : candidate.model,
      remoteHost: remoteAccess.host ?? '',
      remotePort: String(remoteAccess.httpsPort ?? DEFAULT_HTTPS_PORT),
    },
  });

  return (
    <WizardStep
      step={4}
      title={t('setup.access.title')}
      message={t('setup.access.message')}
      action={{ label: t('common.continue'), onPress: () => void form.handleSubmit(onComplete)() }}
    >
      <CandidateRow candidate={candidate} />
      <FormField form={form} name="name" label={t('common.name')} icon="home" />
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="remoteHost"
        label={t('routers.edit.remoteHost')}
        hint={t(remoteAccess.host ? 'setup.access.prefilled' : 'routers.edit.remoteHostHint')}
        icon="public"
        inputMode="url"
      />
      <FormField
        form={form}
        name="remotePort"
        label={t('routers.edit.remotePort')}
        icon="tag"
        inputMode="numeric"
      />
    </WizardStep>
  );
}
