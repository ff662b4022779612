export function createMemoryNotifications() {}
