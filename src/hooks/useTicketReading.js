import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { PHOTO_LIMITS } from '../../functions/domain/limits.js';
import { encodePhoto } from '../utils/ticketPhoto.js';
import { useActions } from './useUser.js';

/**
 * Reads `photo` and calls `onRead(bookings)` or `onFailure(error)`, once, within the photo timeout.
 * Unmounting cancels it: a result that arrives later is ignored.
 */
export function useTicketReading(photo, { onRead, onFailure }) {
  const { readTicket } = useActions();
  const handleRead = useLatestCallback(onRead);
  const handleFailure = useLatestCallback(onFailure);

  useEffect(() => {
    let isActive = true;
    let timer;
    const timeout = new Promise((resolve, reject) => {
      const { timeoutMs } = PHOTO_LIMITS;
      timer = setTimeout(
        () => reject(new Error(`Reading exceeded timeoutMs=${timeoutMs}`)),
        timeoutMs,
      );
    });
    const reading = encodePhoto(photo).then((imageBase64) => isActive && readTicket(imageBase64));
    Promise.race([reading, timeout]).then(
      (bookings) => isActive && handleRead(bookings),
      (error) => isActive && handleFailure(error),
    );
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [photo, readTicket, handleRead, handleFailure]);
}
