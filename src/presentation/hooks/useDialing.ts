import {
  placeCallthroughCall,
  placeDirectCall,
} from '../../infrastructure/services/dialing/dialing.service';
import { useAppNavigation } from '../navigation/routes';
import { useAppMutation, useRouterMutation } from './useAppMutation';
import { useCallthroughConfig } from './useCallthroughConfig';

interface Dialing {
  callDirectly: (number: string) => void;
  /** Opens the set-up instead while callthrough is not configured. */
  callThrough: (number: string) => void;
}

export function useDialing(): Dialing {
  const navigation = useAppNavigation();
  const config = useCallthroughConfig();
  const directCall = useRouterMutation(placeDirectCall);
  const callthroughCall = useAppMutation(placeCallthroughCall);

  return {
    callDirectly: directCall.mutate,
    callThrough: number =>
      config ? callthroughCall.mutate({ config, number }) : navigation.navigate('Callthrough'),
  };
}
