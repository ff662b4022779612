export function createNotifications() {}
