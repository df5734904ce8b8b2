import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState } from 'react';
import type { AccessSettings } from '../../../domain/routers/router-forms';
import type { RouterCandidate } from '../../../infrastructure/services/routers/router-probe.service';
import type { VerifiedLogin } from '../../../infrastructure/services/routers/setup.service';
import { AccessStep } from '../../screens/setup/AccessStep';
import { CertificateStep } from '../../screens/setup/CertificateStep';
import { FindRouterStep } from '../../screens/setup/FindRouterStep';
import { LoginStep } from '../../screens/setup/LoginStep';
import { PermissionsStep } from '../../screens/setup/PermissionsStep';

type SetupParamList = Record<
  'Find' | 'Certificate' | 'Login' | 'Access' | 'SetupPermissions',
  undefined
>;
type StepProps = NativeStackScreenProps<SetupParamList>;

const Steps = createNativeStackNavigator<SetupParamList>();

/** The wizard. Its answers stay here and not in route parameters, because they include the password. */
export function SetupStack() {
  const [candidate, setCandidate] = useState<RouterCandidate>();
  const [login, setLogin] = useState<VerifiedLogin>();
  const [settings, setSettings] = useState<AccessSettings>();

  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="Find">
        {({ navigation }: StepProps) => (
          <FindRouterStep
            onComplete={result => {
              setCandidate(result);
              navigation.navigate('Certificate');
            }}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="Certificate">
        {({ navigation }: StepProps) =>
          candidate && (
            <CertificateStep
              candidate={candidate}
              onComplete={() => navigation.navigate('Login')}
            />
          )
        }
      </Steps.Screen>
      <Steps.Screen name="Login">
        {({ navigation }: StepProps) =>
          candidate && (
            <LoginStep
              candidate={candidate}
              onComplete={result => {
                setLogin(result);
                navigation.navigate('Access');
              }}
            />
          )
        }
      </Steps.Screen>
      <Steps.Screen name="Access">
        {({ navigation }: StepProps) =>
          login && (
            <AccessStep
              login={login}
              onComplete={result => {
                setSettings(result);
                navigation.navigate('SetupPermissions');
              }}
            />
          )
        }
      </Steps.Screen>
      <Steps.Screen name="SetupPermissions">
        {() => login && settings && <PermissionsStep login={login} settings={settings} />}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
