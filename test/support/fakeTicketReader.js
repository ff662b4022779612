/** Returns a TicketReader that resolves with `bookings`, or rejects with `error` if one is given. */
export function createFakeTicketReader({ bookings = [], error } = {}) {
  return {
    async read() {
      if (error) throw error;
      return bookings;
    },
  };
}
