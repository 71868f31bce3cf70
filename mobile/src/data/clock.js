import { toLocalDay } from '@xincheng/domain';

/** Returns the device's calendar day. */
export function getToday() {
  return toLocalDay(new Date());
}
