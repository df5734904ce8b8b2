import { FaxComposeScreen } from '../../screens/fax/FaxComposeScreen';
import { FaxesScreen } from '../../screens/fax/FaxesScreen';
import { FaxPreviewScreen } from '../../screens/fax/FaxPreviewScreen';
import { FaxViewerScreen } from '../../screens/fax/FaxViewerScreen';
import { Stack } from '../routes';

export const faxScreens = (
  <>
    <Stack.Screen name="Faxes" component={FaxesScreen} />
    <Stack.Screen name="FaxViewer" component={FaxViewerScreen} />
    <Stack.Screen name="FaxCompose" component={FaxComposeScreen} />
    <Stack.Screen name="FaxPreview" component={FaxPreviewScreen} />
  </>
);
