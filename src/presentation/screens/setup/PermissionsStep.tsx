import { useTranslation } from 'react-i18next';
import type { AccessSettings } from '../../../domain/routers/router-forms';
import {
  addRouter,
  type VerifiedLogin,
} from '../../../infrastructure/services/routers/setup.service';
import { PermissionCards } from '../../components/PermissionCards';
import { useAppMutation } from '../../hooks/useAppMutation';
import { WizardStep } from './WizardStep';

/** The last step. Saving makes the new router active, which replaces the wizard with its tabs. */
export function PermissionsStep({
  login,
  settings,
}: {
  login: VerifiedLogin;
  settings: AccessSettings;
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'setup.permissions' });
  const save = useAppMutation(app => addRouter(app, login, settings));
  return (
    <WizardStep
      step={5}
      title={t('title')}
      message={t('message')}
      action={{ label: t('finish'), isLoading: save.isPending, onPress: save.mutate }}
    >
      <PermissionCards />
    </WizardStep>
  );
}
