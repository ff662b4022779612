import { useMemo } from 'react';
import { findUpNext } from '../../functions/domain/upNext.js';
import { describeUpNext } from '../../functions/domain/upNextText.js';
import { getDeviceDate } from '../utils/clock.js';

/** The results of `findUpNext` and `describeUpNext` in one object, or null. */
export function useUpNext(view, now) {
  return useMemo(() => {
    const step = findUpNext(view, now, getDeviceDate(now));
    return step && { ...step, ...describeUpNext(step, now) };
  }, [view, now]);
}
