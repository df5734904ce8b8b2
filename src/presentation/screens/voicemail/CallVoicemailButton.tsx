import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { findCallVoicemail } from '../../../domain/voicemail/voicemail';
import { voicemailQuery } from '../../../infrastructure/queries/voicemail.query';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import { useCachedRouterData } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';

function PlayMessageButton({ call }: { call: CallEntry }) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const navigation = useAppNavigation();
  const message = findCallVoicemail(call, useCachedRouterData(voicemailQuery)?.messages ?? []);

  if (!message) {
    return null;
  }
  return (
    <IconButton
      icon="play-arrow"
      label={t('voicemail.playFrom', { caller: call.name ?? formatPhoneNumber(call.number) })}
      isTinted
      onPress={() =>
        navigation.navigate('Voicemail', { voicemailId: message.id, shouldPlay: true })
      }
    />
  );
}

/** Plays the call's message while the router has it. For other calls it subscribes to nothing. */
export function CallVoicemailButton({ call }: { call: CallEntry }) {
  return call.deviceKind === 'answeringMachine' ? <PlayMessageButton call={call} /> : null;
}
