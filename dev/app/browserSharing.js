export const browserShareSheet = {
  shareText: (message) => navigator.clipboard.writeText(message),

  async shareFile({ fileName, content, mimeType }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};

/** Opens the itinerary in a new tab, from which the browser can print it. */
export const browserPrinter = {
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
