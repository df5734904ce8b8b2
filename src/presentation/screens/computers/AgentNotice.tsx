import { useTranslation } from 'react-i18next';
import type { Computer } from '../../../domain/computers/computer';
import { hasErrorCode } from '../../../domain/errors';
import { updateComputer } from '../../../infrastructure/services/computers/computers.service';
import { ErrorNotice, NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useAppNavigation } from '../../navigation/routes';
import type { PowerControl } from './usePowerState';

interface AgentNoticeProps {
  computer: Computer;
  power: PowerControl;
  error: unknown;
}

function UnreachableNotice({
  computer,
  power: { state, device },
}: Omit<AgentNoticeProps, 'error'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'computers.agent' });
  const addressChange = useAppMutation((app, ip: string) =>
    updateComputer(app, computer, () => ({ ip })),
  );

  if (state === 'wakeTimedOut') {
    return null;
  }
  if (state === 'offline' || state === 'waking') {
    return <NoticeCard icon="bedtime" message={t('asleep')} />;
  }
  return (
    <>
      <NoticeCard
        icon="link-off"
        tone="warning"
        title={t('unreachable.title')}
        message={t('unreachable.message')}
      />
      {device?.ip && device.ip !== computer.ip ? (
        <RowGroup>
          <SettingsRow
            icon="lan"
            title={t('otherAddress.title', { ip: device.ip })}
            subtitle={t('otherAddress.message')}
            onPress={() => addressChange.mutate(device.ip)}
          />
        </RowGroup>
      ) : null}
    </>
  );
}

/** Says why the agent is not connected, and offers the next step. */
export function AgentNotice({ computer, power, error }: AgentNoticeProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'computers.agent' });
  const navigation = useAppNavigation();
  const params = { computerId: computer.id };

  if (!computer.ip || hasErrorCode(error, 'agentNotPaired')) {
    return (
      <RowGroup>
        <SettingsRow
          icon="add-link"
          title={t('setup.title')}
          subtitle={t(computer.ip ? 'setup.message' : 'setup.needsAddress')}
          onPress={() =>
            navigation.navigate(computer.ip ? 'ComputerPairing' : 'ComputerEdit', params)
          }
        />
      </RowGroup>
    );
  }
  if (hasErrorCode(error, 'agentSecretRejected', 'agentCertificateChanged')) {
    const cause = hasErrorCode(error, 'agentSecretRejected')
      ? 'secretRejected'
      : 'certificateChanged';
    return (
      <NoticeCard
        icon={cause === 'secretRejected' ? 'key-off' : 'gpp-maybe'}
        tone="error"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
        action={{
          label: t(`${cause}.action`),
          onPress: () => navigation.navigate('ComputerPairing', params),
        }}
      />
    );
  }
  if (hasErrorCode(error, 'agentUnreachable')) {
    return <UnreachableNotice computer={computer} power={power} />;
  }
  return <ErrorNotice error={error} />;
}
