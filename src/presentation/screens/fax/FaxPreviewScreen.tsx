import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/StackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { FaxPages } from './FaxPages';

export function FaxPreviewScreen({ route: { params } }: ScreenProps<'FaxPreview'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('fax.compose.preview')} hidesConnectionBanner>
      <FaxPages uri={params.uri} initialPageNumber={params.pageNumber} />
    </StackScreen>
  );
}
