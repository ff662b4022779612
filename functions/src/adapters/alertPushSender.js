export function createAlertPushSender() {}
