import { useQuery } from '@tanstack/react-query';
import { KEYS } from '../../constants/queries.constants';
import { useCore } from '../useCore';

/** "gyroscope" or "accelerometer", if the phone has said that it lacks one. */
export function useMissingSensor() {
  const { accelerometer, gyroscope } = useCore().services;

  async function findMissing() {
    if (!(await gyroscope.isAvailable())) return 'gyroscope';
    return (await accelerometer.isAvailable()) ? null : 'accelerometer';
  }

  return useQuery({ queryKey: KEYS.missingSensor, queryFn: findMissing, staleTime: 'static' }).data;
}
