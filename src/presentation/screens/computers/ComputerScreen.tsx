import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getAgentStateOptions } from '../../../infrastructure/queries/agent.query';
import { HeaderCard } from '../../components/HeaderCard';
import { IconButton } from '../../components/IconButton';
import { NoticeCard } from '../../components/NoticeCard';
import { RefreshErrorNotice } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { StatusBadge } from '../../components/StatusBadge';
import { useApp } from '../../hooks/useApp';
import { joinDetails } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { ActionsSection } from './ActionsSection';
import { AgentNotice } from './AgentNotice';
import { CommandsSection } from './CommandsSection';
import { ComputerIcon, TONE_BY_POWER_STATE } from './ComputerIcon';
import { useComputer } from './useComputers';
import { usePowerState } from './usePowerState';

const OPERATING_SYSTEM_NAMES = { windows: 'Windows', macos: 'macOS', linux: 'Linux' };

export function ComputerScreen({ navigation, route }: ScreenProps<'Computer'>) {
  const { t } = useTranslation();
  const computer = useComputer(route.params.computerId);
  const agent = useQuery({ ...getAgentStateOptions(useApp(), computer), enabled: useIsFocused() });
  const agentStatus = agent.data?.status;
  const power = usePowerState(computer, agentStatus !== undefined);

  return (
    <StackScreen
      title={t('computers.computer')}
      action={
        <IconButton
          icon="edit"
          label={t('computers.editComputer')}
          onPress={() => navigation.navigate('ComputerEdit', route.params)}
        />
      }
    >
      <ScrollContent onRefresh={() => Promise.all([agent.refetch(), power.hosts.refetch()])}>
        <HeaderCard
          leading={<ComputerIcon mac={computer.mac} power={power} size={56} />}
          title={computer.name}
          subtitle={joinDetails(
            agentStatus && OPERATING_SYSTEM_NAMES[agentStatus.operatingSystem],
            computer.ip ?? computer.mac,
          )}
          trailing={
            <StatusBadge
              label={t(`computers.state.${power.state}`)}
              tone={TONE_BY_POWER_STATE[power.state]}
            />
          }
        />
        <RefreshErrorNotice query={power.hosts} />
        {power.state === 'wakeTimedOut' && (
          <NoticeCard
            icon="alarm-off"
            tone="warning"
            title={t('computers.wake.timedOut.title')}
            message={t('computers.wake.timedOut.message')}
          />
        )}
        {agent.data && !agentStatus && (
          <AgentNotice computer={computer} power={power} error={agent.data.error} />
        )}
        <ActionsSection computer={computer} power={power} agent={agent} />
        <CommandsSection computer={computer} agentStatus={agentStatus} />
      </ScrollContent>
    </StackScreen>
  );
}
