import { useTranslation } from 'react-i18next';
import type { CommandResult } from '../../../domain/computers/agent';
import type { CommandRun } from '../../../infrastructure/services/computers/command-runs.service';
import type { Tone } from '../../constants/theme';
import { joinDetails, useFormat } from '../../hooks/useFormat';

const TONE_BY_OUTCOME = { succeeded: 'success', failed: 'error', timedOut: 'warning' } as const;

function getOutcome({ isTimedOut, exitCode }: CommandResult): keyof typeof TONE_BY_OUTCOME {
  if (isTimedOut) {
    return 'timedOut';
  }
  return exitCode === 0 ? 'succeeded' : 'failed';
}

/** Describes a run in one line, such as "Finished · Today 9:02". */
export function useRunSummary(
  run: CommandRun | undefined,
): { text: string; tone: Tone } | undefined {
  const { t } = useTranslation('translation', { keyPrefix: 'computers.commands.outcome' });
  const { formatTimestamp } = useFormat();

  switch (run?.status) {
    case 'running':
      return { text: t('running'), tone: 'primary' };
    case 'failed':
      return { text: t('noResult'), tone: 'error' };
    case 'finished': {
      const outcome = getOutcome(run.result);
      return {
        text: joinDetails(t(outcome), formatTimestamp(run.finishedAt)),
        tone: TONE_BY_OUTCOME[outcome],
      };
    }
    default:
      return undefined;
  }
}
