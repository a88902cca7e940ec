import dayjs from 'dayjs';
import { useStore } from 'zustand';
import { formatDate } from '../helpers/format.helper';
import { useCore } from './useCore';

/** Times as the phone shows them, on a clock of 12 or of 24 hours. */
export function useTimeFormat() {
  const uses24Hours = useStore(useCore().stores.time, (state) => state.uses24Hours);
  const formatTime = (at) => dayjs(at).format(uses24Hours ? 'HH:mm' : 'h:mm a');

  return { formatTime, formatMoment: (at) => `${formatDate(at)}, ${formatTime(at)}` };
}
