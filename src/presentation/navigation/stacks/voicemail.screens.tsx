import { VoicemailScreen } from '../../screens/voicemail/VoicemailScreen';
import { Stack } from '../routes';

export const voicemailScreens = (
  <Stack.Screen name="Voicemail" getComponent={() => VoicemailScreen} />
);
