import { useQuery } from '@tanstack/react-query';
import { KEYS } from '../../constants/queries.constants';
import { useCore } from '../useCore';

/** Undefined until the phone has answered. */
export function useHasGyroscope() {
  const { gyroscope } = useCore().services;
  return useQuery({ queryKey: KEYS.gyroscope, queryFn: gyroscope.isAvailable, staleTime: 'static' })
    .data;
}
