import { useTranslation } from 'react-i18next';
import { isCallBlock, type Diversion } from '../../../domain/diversions/diversion';
import { describeDiversion } from '../../../i18n/describe-diversion';
import { setDiversionEnabled } from '../../../infrastructure/queries/diversions.query';
import { voicemailQuery } from '../../../infrastructure/queries/voicemail.query';
import { IconBadge } from '../../components/IconBadge';
import { SwitchRow } from '../../components/SwitchRow';
import { useCallerName } from '../../hooks/useCallerName';
import { useFormat } from '../../hooks/useFormat';
import { useCachedRouterData } from '../../hooks/useRouterQuery';
import { useRouterSwitch } from '../../hooks/useRouterSwitch';

const DIVERSION_BADGE = { name: 'phone-forwarded', tone: 'success' } as const;
const BLOCK_BADGE = { name: 'block', tone: 'error' } as const;

export function DiversionRow({ diversion }: { diversion: Diversion }) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const getCallerName = useCallerName();
  const machines = useCachedRouterData(voicemailQuery)?.machines;
  const switchState = useRouterSwitch(diversion.enabled, (app, routerId, enabled) =>
    setDiversionEnabled(app, routerId, { diversion, enabled }),
  );
  const isBlock = isCallBlock(diversion);
  const badge = isBlock ? BLOCK_BADGE : DIVERSION_BADGE;
  const sentence = describeDiversion(t, diversion, {
    describeNumber: number => getCallerName(number) ?? formatPhoneNumber(number),
    machines,
  });

  return (
    <SwitchRow
      {...switchState}
      leading={<IconBadge name={badge.name} tone={switchState.isOn ? badge.tone : 'neutral'} />}
      title={sentence}
      subtitle={t(`diversions.modes.${isBlock ? 'noSignal' : diversion.mode}`)}
    />
  );
}
