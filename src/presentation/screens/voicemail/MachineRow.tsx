import { useTranslation } from 'react-i18next';
import type { AnsweringMachine } from '../../../domain/voicemail/voicemail';
import { formatMachineName } from '../../../i18n/format-machine-name';
import { setMachineEnabled } from '../../../infrastructure/queries/voicemail.query';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { joinDetails } from '../../hooks/useFormat';

export function MachineRow({
  machine,
  unheardCount,
}: {
  machine: AnsweringMachine;
  unheardCount: number;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const write = useRouterMutation(setMachineEnabled);
  const isOn = write.isPending ? write.variables.enabled : machine.enabled;
  const name = formatMachineName(t, machine);

  return (
    <ListRow
      leading={<IconBadge name="voicemail" tone={isOn ? 'primary' : 'neutral'} />}
      title={name}
      subtitle={joinDetails(
        t(isOn ? 'voicemail.machine.on' : 'voicemail.machine.off'),
        unheardCount > 0 && t('voicemail.machine.newCount', { messageCount: unheardCount }),
      )}
      control={
        <ToggleSwitch
          label={name}
          isOn={isOn}
          isDisabled={isOffline || write.isPending}
          onChange={enabled => write.mutate({ index: machine.index, enabled })}
        />
      }
    />
  );
}
