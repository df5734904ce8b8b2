import { useTranslation } from 'react-i18next';
import type { CommandRun } from '../../../infrastructure/services/computers/command-runs.service';
import { ActionButton } from '../../components/ActionButton';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice, NoticeCard } from '../../components/NoticeCard';
import { ProgressLabel } from '../../components/ProgressLabel';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { CommandLineCard } from './CommandLineCard';
import { CommandOutput } from './CommandOutput';
import { useCommandRun } from './useCommandRun';
import { useComputer, useSavedCommand } from './useComputers';
import { useRunSummary } from './useRunSummary';

function RunStatus({ run }: { run: CommandRun | undefined }) {
  const { t } = useTranslation('translation', { keyPrefix: 'computers.commands' });
  const summary = useRunSummary(run);

  if (!run || !summary) {
    return <EmptyView icon="terminal" title={t('notRun.title')} message={t('notRun.message')} />;
  }
  if (run.status === 'running') {
    return <ProgressLabel label={summary.text} />;
  }
  if (run.status === 'failed') {
    return <ErrorNotice error={run.error} />;
  }
  const { exitCode, isTimedOut, isTruncated, output } = run.result;
  const stopReason = t(isTimedOut ? 'timeLimit' : 'killed');
  return (
    <>
      <NoticeCard
        icon={exitCode === 0 ? 'check-circle-outline' : 'error-outline'}
        tone={summary.tone}
        title={summary.text}
        message={exitCode === null ? stopReason : t('exitCode', { exitCode })}
      />
      {isTruncated && <NoticeCard message={t('truncated')} />}
      {output ? <SectionTitle title={t('output')} /> : <NoticeCard message={t('noOutput')} />}
    </>
  );
}

export function CommandScreen({ navigation, route }: ScreenProps<'ComputerCommand'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'computers.commands' });
  const computer = useComputer(route.params.computerId);
  const command = useSavedCommand(computer, route.params.commandId);
  const { latestRun, requestRun, confirmationSheet } = useCommandRun(computer, command);

  return (
    <StackScreen
      title={command.name}
      hidesConnectionBanner
      action={
        <IconButton
          icon="edit"
          label={t('edit')}
          onPress={() => navigation.navigate('ComputerCommandEdit', route.params)}
        />
      }
      footer={
        <ActionButton
          icon="play-arrow"
          label={t('run')}
          isLoading={latestRun?.status === 'running'}
          onPress={requestRun}
        />
      }
    >
      <CommandOutput output={latestRun?.status === 'finished' ? latestRun.result.output : ''}>
        <CommandLineCard description={computer.name} commandLine={command.commandLine} />
        <RunStatus run={latestRun} />
      </CommandOutput>
      {confirmationSheet}
    </StackScreen>
  );
}
