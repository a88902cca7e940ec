import dayjs from 'dayjs';
import { formatDate } from '../../helpers/format.helper';

const TICK_FORMATS = { day: 'ddd', week: 'D MMM', month: 'MMM' };
const BUCKET_FORMATS = { day: 'ddd D MMM', week: '[Week of] D MMM', month: 'MMMM YYYY' };

export const tickTextOf = (unit, { from }) => dayjs(from).format(TICK_FORMATS[unit]);

export const bucketTextOf = (unit, { from }) => dayjs(from).format(BUCKET_FORMATS[unit]);

export function periodTextOf({ unit, from, to }) {
  if (unit === 'month') {
    return `${dayjs(from).format('MMM YYYY')} – ${dayjs(to).format('MMM YYYY')}`;
  }
  const start = dayjs(from).isSame(to, 'year') ? dayjs(from).format('D MMM') : formatDate(from);
  return `${start} – ${formatDate(to)}`;
}
