import { FAILURES } from '../constants/failures.constants';
import { useCore } from './useCore';

export function useLinks() {
  const { services, fail } = useCore();
  const tell = (error) => fail(FAILURES.link, error);

  return {
    openAppSettings: () => services.links.openAppSettings().catch(tell),
    openSubscription: (productId) => services.links.openSubscription(productId).catch(tell),
  };
}
