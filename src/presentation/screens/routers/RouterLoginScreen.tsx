import { useTranslation } from 'react-i18next';
import { changeLogin } from '../../../infrastructure/services/routers/routers.service';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { useToast } from '../../providers/ToastProvider';
import { LoginFields } from './LoginFields';
import { useLoginForm } from './useLoginForm';

export function RouterLoginScreen({ navigation, route }: ScreenProps<'RouterLogin'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const router = useApp().routers.getRouter(route.params.routerId);
  const login = useLoginForm({
    suggestedUsername: router.username,
    logIn: (app, credentials) => changeLogin(app, router.id, credentials),
    onSuccess() {
      showToast({ message: t('routers.edit.loginSaved') });
      navigation.goBack();
    },
  });

  return (
    <StackScreen
      title={t('routers.edit.login')}
      hidesConnectionBanner
      footer={<ActionButton {...login.submitAction} />}
    >
      <ScrollContent>
        <AppText color="secondaryText">{t('setup.login.message')}</AppText>
        <LoginFields login={login} />
      </ScrollContent>
    </StackScreen>
  );
}
