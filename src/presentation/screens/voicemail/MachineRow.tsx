import { useTranslation } from 'react-i18next';
import type { AnsweringMachine } from '../../../domain/voicemail/voicemail';
import { formatMachineName } from '../../../i18n/format-machine-name';
import { setMachineEnabled } from '../../../infrastructure/queries/voicemail.query';
import { IconBadge } from '../../components/IconBadge';
import { SwitchRow } from '../../components/SwitchRow';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterSwitch } from '../../hooks/useRouterSwitch';

export function MachineRow({
  machine,
  unheardCount,
}: {
  machine: AnsweringMachine;
  unheardCount: number;
}) {
  const { t } = useTranslation();
  const switchState = useRouterSwitch(machine.enabled, (app, routerId, enabled) =>
    setMachineEnabled(app, routerId, { index: machine.index, enabled }),
  );
  const name = formatMachineName(t, machine);

  return (
    <SwitchRow
      {...switchState}
      leading={<IconBadge name="voicemail" tone={switchState.isOn ? 'primary' : 'neutral'} />}
      title={name}
      subtitle={joinDetails(
        t(switchState.isOn ? 'voicemail.machine.on' : 'voicemail.machine.off'),
        unheardCount > 0 && t('voicemail.machine.newCount', { messageCount: unheardCount }),
      )}
    />
  );
}
