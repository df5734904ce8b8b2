import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AGENT_ACTIONS,
  type AgentAction,
  type SystemAction,
} from '../../../domain/computers/agent';
import type { Computer } from '../../../domain/computers/computer';
import type { AgentState } from '../../../infrastructure/queries/agent.query';
import { runSystemAction } from '../../../infrastructure/services/computers/agent.service';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { IconName } from '../../components/Icon';
import { NoticeCard } from '../../components/NoticeCard';
import { ProgressLabel } from '../../components/ProgressLabel';
import { SectionTitle } from '../../components/SectionTitle';
import type { Tone } from '../../constants/theme';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useAppNavigation } from '../../navigation/routes';
import { useToast } from '../../providers/ToastProvider';
import type { PowerControl } from './usePowerState';

/** Locking loses no work and keeps the computer reachable, so it needs no confirmation. */
type ConfirmedAction = Exclude<SystemAction, 'lock'>;

const APPEARANCE_BY_ACTION: Record<AgentAction, { icon: IconName; tone: Tone }> = {
  lock: { icon: 'lock', tone: 'primary' },
  logOff: { icon: 'logout', tone: 'primary' },
  screenshot: { icon: 'screenshot-monitor', tone: 'primary' },
  sleep: { icon: 'bedtime', tone: 'neutral' },
  hibernate: { icon: 'ac-unit', tone: 'neutral' },
  restart: { icon: 'restart-alt', tone: 'warning' },
  shutDown: { icon: 'power-settings-new', tone: 'error' },
};

interface ActionsSectionProps {
  computer: Computer;
  power: PowerControl;
  agent: UseQueryResult<AgentState>;
}

export function ActionsSection({ computer, power, agent }: ActionsSectionProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'computers' });
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [unconfirmedAction, setUnconfirmedAction] = useState<ConfirmedAction>();
  const { name } = computer;
  const run = useAppMutation(
    (app, action: SystemAction) =>
      runSystemAction(app, computer, action).finally(() => void agent.refetch()),
    { onSuccess: (_, action) => showToast({ message: t(`actions.${action}.done`, { name }) }) },
  );
  const supportedActions = agent.data?.status?.supportedActions;
  const unsupportedLabels = AGENT_ACTIONS.filter(
    action => supportedActions && !supportedActions.includes(action),
  ).map(action => t(`actions.${action}.label`));

  function startAction(action: AgentAction) {
    if (action === 'screenshot') {
      navigation.navigate('ComputerScreenshot', { computerId: computer.id });
    } else if (action === 'lock') {
      run.mutate(action);
    } else {
      setUnconfirmedAction(action);
    }
  }

  const renderTile = (action: AgentAction) => (
    <ActionTile
      {...APPEARANCE_BY_ACTION[action]}
      label={t(`actions.${action}.label`)}
      isDisabled={run.isPending || !supportedActions?.includes(action)}
      onPress={() => startAction(action)}
    />
  );

  return (
    <>
      <SectionTitle title={t('actions.title')} />
      <ActionTileRow>
        <ActionTile
          icon="alarm"
          tone="success"
          label={t('wake.action')}
          isDisabled={!power.canWake || power.wake.isPending}
          onPress={power.wake.mutate}
        />
        {renderTile('lock')}
        {renderTile('logOff')}
        {renderTile('screenshot')}
      </ActionTileRow>
      <ActionTileRow>
        {renderTile('sleep')}
        {renderTile('hibernate')}
        {renderTile('restart')}
        {renderTile('shutDown')}
      </ActionTileRow>
      {agent.isPending && <ProgressLabel label={t('agent.connecting')} />}
      {run.isPending && <ProgressLabel label={t('actions.pending', { name })} />}
      {unsupportedLabels.length > 0 && (
        <NoticeCard message={t('actions.unsupported', { actions: unsupportedLabels.join(', ') })} />
      )}
      {unconfirmedAction && (
        <ConfirmSheet
          {...APPEARANCE_BY_ACTION[unconfirmedAction]}
          title={t(`actions.${unconfirmedAction}.question`, { name })}
          message={t(`actions.${unconfirmedAction}.warning`)}
          confirmLabel={t(`actions.${unconfirmedAction}.confirm`)}
          onConfirm={() => run.mutate(unconfirmedAction)}
          onClose={() => setUnconfirmedAction(undefined)}
        />
      )}
    </>
  );
}
