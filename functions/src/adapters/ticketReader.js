/**
 * Returns the TicketReader that reads photos with OCR and a barcode scanner.
 *
 * `read(image, { referenceDate, signal })` resolves with the bookings on a JPEG or PNG buffer, and
 * with none for a photo without a ticket. It rejects with `signal.reason` once `signal` aborts, and
 * with an error whose `code` is 'image-too-large' or 'image-unsupported' for such a buffer.
 */
export function createTicketReader() {
  return {
    async read(image, options) {
      // Imported here, so that the other functions do not pay for it on a cold start.
      const { extractFromPhoto } = await import('../extraction/index.js');
      return extractFromPhoto(image, options);
    },
  };
}
