import { useTranslation } from 'react-i18next';
import type { AgentStatus } from '../../../domain/computers/agent';
import type { Computer, SavedCommand } from '../../../domain/computers/computer';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../navigation/routes';
import { CommandLineCard } from './CommandLineCard';
import { useCommandRun } from './useCommandRun';
import { useRunSummary } from './useRunSummary';

interface CommandRowProps {
  computer: Computer;
  command: SavedCommand;
  canRun: boolean;
}

function CommandRow({ computer, command, canRun }: CommandRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openCommand = () =>
    navigation.navigate('ComputerCommand', { computerId: computer.id, commandId: command.id });
  const { latestRun, requestRun, confirmationSheet } = useCommandRun(
    computer,
    command,
    openCommand,
  );
  const summary = useRunSummary(latestRun);

  return (
    <>
      <ListRow
        leading={<IconBadge name="terminal" tone={summary?.tone ?? 'neutral'} />}
        title={command.name}
        subtitle={summary?.text}
        maxLineCount={2}
        control={
          <IconButton
            icon="play-arrow"
            label={t('computers.commands.runNamed', { name: command.name })}
            isTinted
            isDisabled={!canRun || latestRun?.status === 'running'}
            onPress={requestRun}
          />
        }
        onPress={openCommand}
      />
      {confirmationSheet}
    </>
  );
}

interface CommandsSectionProps {
  computer: Computer;
  /** Undefined while the agent is not connected. */
  agentStatus: AgentStatus | undefined;
}

export function CommandsSection({ computer, agentStatus }: CommandsSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCommands = computer.commands.length > 0;
  const openForm = () => navigation.navigate('ComputerCommandEdit', { computerId: computer.id });
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('computers.commands.add'),
    onPress: openForm,
  };

  if (!computer.agentFingerprint) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('computers.commands.title')}
        action={hasCommands ? addAction : undefined}
      />
      {agentStatus && !agentStatus.allowsCommands && (
        <CommandLineCard
          title={t('computers.commands.disabled.title')}
          description={t('computers.commands.disabled.message')}
          commandLine="--allow-commands"
        />
      )}
      <RowGroup>
        {computer.commands.map(command => (
          <CommandRow
            key={command.id}
            computer={computer}
            command={command}
            canRun={agentStatus?.allowsCommands ?? false}
          />
        ))}
        {!hasCommands && (
          <ListRow
            leading={<IconBadge name="terminal" />}
            title={t('computers.commands.add')}
            subtitle={t('computers.commands.addHint')}
            hasChevron
            onPress={openForm}
          />
        )}
      </RowGroup>
    </>
  );
}
