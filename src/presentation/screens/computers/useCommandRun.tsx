import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Computer, SavedCommand } from '../../../domain/computers/computer';
import {
  getCommandRunsStore,
  runCommand,
} from '../../../infrastructure/services/computers/command-runs.service';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useApp } from '../../hooks/useApp';

const MAX_PREVIEW_LENGTH = 200;

/** A command's latest run, and the means to start the next. The caller renders `confirmationSheet`. */
export function useCommandRun(computer: Computer, command: SavedCommand, onStart?: () => void) {
  const { t } = useTranslation('translation', { keyPrefix: 'computers.commands' });
  const app = useApp();
  const latestRun = useStore(getCommandRunsStore(app), runs => runs[command.id]);
  const [isConfirming, setIsConfirming] = useState(false);
  const { commandLine } = command;

  function startRun() {
    void runCommand(app, computer, command);
    onStart?.();
  }

  return {
    latestRun,
    requestRun: command.needsConfirmation ? () => setIsConfirming(true) : startRun,
    confirmationSheet: isConfirming && (
      <ConfirmSheet
        icon="terminal"
        tone="primary"
        title={t('question', { name: command.name, computer: computer.name })}
        message={
          commandLine.length > MAX_PREVIEW_LENGTH
            ? `${commandLine.slice(0, MAX_PREVIEW_LENGTH)}…`
            : commandLine
        }
        confirmLabel={t('confirm')}
        onConfirm={startRun}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
