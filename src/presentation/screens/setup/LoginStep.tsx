import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RouterCandidate } from '../../../infrastructure/services/routers/router-probe.service';
import {
  listUsernames,
  verifyLogin,
  type VerifiedLogin,
} from '../../../infrastructure/services/routers/setup.service';
import { useApp } from '../../hooks/useApp';
import { LoginFields } from '../routers/LoginFields';
import { useLoginForm } from '../routers/useLoginForm';
import { CandidateRow } from './CandidateRow';
import { WizardStep } from './WizardStep';

export function LoginStep({
  candidate,
  onComplete,
}: {
  candidate: RouterCandidate;
  onComplete: (login: VerifiedLogin) => void;
}) {
  const { t } = useTranslation();
  const app = useApp();
  // Without the list the user types the name, so its failure needs no message.
  const { data: usernames } = useQuery({
    queryKey: ['usernames', candidate.udn],
    queryFn: () => listUsernames(app, candidate),
    gcTime: 0,
  });
  const login = useLoginForm({
    suggestedUsername: usernames?.[0] ?? '',
    logIn: (_app, credentials) => verifyLogin(app, candidate, credentials),
    onSuccess: onComplete,
  });

  return (
    <WizardStep
      step={3}
      title={t('setup.login.title')}
      message={t('setup.login.message')}
      action={login.submitAction}
    >
      <CandidateRow candidate={candidate} />
      <LoginFields login={login} usernames={usernames} />
    </WizardStep>
  );
}
