import {formatInTimeZone} from '../../helpers/dateFormat';

export const getDayPeriod = (
  nowMs: number,
  timeZone: string,
): 'morning' | 'afternoon' | 'evening' => {
  const hour = Number(formatInTimeZone(nowMs, timeZone, 'H'));
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
};
