import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from '../../hooks/useSetting';

const APPEARANCE_BY_SETTING = {
  notifyCalls: { icon: 'phone-missed', tone: 'error' },
  notifyAnsweredCalls: { icon: 'call-received', tone: 'success' },
  notifyVoicemail: { icon: 'voicemail', tone: 'primary' },
  notifyFax: { icon: 'fax', tone: 'neutral' },
  voiceAnnounce: { icon: 'record-voice-over', tone: 'primary' },
  monitorInBackground: { icon: 'notifications-active', tone: 'warning' },
  lookupEnabled: { icon: 'person-search', tone: 'success' },
} as const;

interface SettingSwitchRowProps {
  name: keyof typeof APPEARANCE_BY_SETTING;
  /** Shows the switch as off and disabled, and replaces the subtitle. */
  disabledReason?: string;
  /** Replaces the subtitle. */
  errorText?: string;
}

export function SettingSwitchRow({ name, disabledReason, errorText }: SettingSwitchRowProps) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useSetting(name);
  const title = t(`settings.switches.${name}.title`);
  const isDisabled = disabledReason !== undefined;
  return (
    <SwitchRow
      {...APPEARANCE_BY_SETTING[name]}
      title={title}
      subtitle={errorText ?? disabledReason ?? t(`settings.switches.${name}.subtitle`)}
      subtitleColor={errorText ? 'error' : undefined}
      isOn={isOn && !isDisabled}
      isDisabled={isDisabled}
      onChange={setIsOn}
    />
  );
}
