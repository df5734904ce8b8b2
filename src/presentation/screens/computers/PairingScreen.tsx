import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AgentPairing } from '../../../data/agent/agent-client';
import { pairingFormSchema } from '../../../domain/computers/computer-forms';
import { describeError } from '../../../i18n/describe-error';
import { getAgentFingerprintOptions } from '../../../infrastructure/queries/agent.query';
import { pairAgent } from '../../../infrastructure/services/computers/agent.service';
import { AppText } from '../../components/AppText';
import { FingerprintBox } from '../../components/FingerprintBox';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { NoticeCard } from '../../components/NoticeCard';
import { NumberedSteps } from '../../components/NumberedSteps';
import { ProgressLabel } from '../../components/ProgressLabel';
import { SurfaceCard } from '../../components/SurfaceCard';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';
import { CommandLineCard } from './CommandLineCard';
import { useComputer } from './useComputers';

const START_COMMAND = 'node boxline-agent.cjs';

export function PairingScreen({ route }: ScreenProps<'ComputerPairing'>) {
  const { t } = useTranslation();
  const computer = useComputer(route.params.computerId);
  const { data: fingerprint, failureReason } = useQuery(
    getAgentFingerprintOptions(useApp(), computer),
  );
  const form = useForm({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: { pairingCode: '' },
  });
  const pairing = useAppMutation((app, input: AgentPairing) => pairAgent(app, computer, input), {
    successMessage: t('computers.pairing.paired', { name: computer.name }),
    showsErrorInline: true,
  });
  const submitForm = form.handleSubmit(({ pairingCode }) => {
    if (fingerprint) {
      pairing.mutate({ fingerprint, secret: pairingCode });
    }
  });

  const startStep = (
    <>
      {t('computers.pairing.startStep', { name: computer.name })}
      <AppText variant="detail" isMonospace>{`\n${START_COMMAND}`}</AppText>
    </>
  );

  return (
    <FormScreen
      title={t('computers.pairing.title')}
      worksOffline
      submitButton={{
        label: t('computers.pairing.action'),
        isDisabled: !fingerprint,
        isLoading: pairing.isPending,
        onPress: submitForm,
      }}
      isDirty={form.formState.isDirty}
      isComplete={pairing.isSuccess}
    >
      <SurfaceCard>
        <NumberedSteps
          steps={[startStep, t('computers.pairing.compareStep'), t('computers.pairing.codeStep')]}
        />
      </SurfaceCard>
      {fingerprint ? (
        <FingerprintBox label={t('computers.pairing.fingerprint')} fingerprint={fingerprint} />
      ) : (
        <ProgressLabel
          label={t('computers.pairing.searching', { ip: computer.ip, port: computer.agentPort })}
        />
      )}
      {failureReason && <NoticeCard icon="link-off" message={describeError(t, failureReason)} />}
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="pairingCode"
        label={t('computers.pairing.code')}
        error={pairing.error ? describeError(t, pairing.error) : undefined}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        icon="key"
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        enterKeyHint="done"
      />
      <CommandLineCard
        description={t('computers.pairing.codeHint')}
        commandLine={`${START_COMMAND} --show-code`}
      />
    </FormScreen>
  );
}
