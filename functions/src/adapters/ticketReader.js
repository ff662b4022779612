export function createTicketReader() {}
