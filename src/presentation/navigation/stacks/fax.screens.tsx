import { FaxComposeScreen } from '../../screens/fax/FaxComposeScreen';
import { FaxesScreen } from '../../screens/fax/FaxesScreen';
import { FaxPreviewScreen } from '../../screens/fax/FaxPreviewScreen';
import { FaxViewerScreen } from '../../screens/fax/FaxViewerScreen';
import { Stack } from '../routes';

export const faxScreens = (
  <>
    <Stack.Screen name="Faxes" getComponent={() => FaxesScreen} />
    <Stack.Screen name="FaxViewer" getComponent={() => FaxViewerScreen} />
    <Stack.Screen name="FaxCompose" getComponent={() => FaxComposeScreen} />
    <Stack.Screen name="FaxPreview" getComponent={() => FaxPreviewScreen} />
  </>
);
