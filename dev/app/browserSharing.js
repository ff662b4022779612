export const browserPrinter = {};

export const browserShareSheet = {
  shareText: (message) => navigator.clipboard.writeText(message),
};
