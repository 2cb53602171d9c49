function downloadFile(fileName, content, type) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

/** Downloads instead of sharing. A PDF arrives as the HTML that a phone would print. */
export const sharing = {
  shareJson: async ({ fileName, json }) => downloadFile(fileName, json, 'application/json'),
  sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
  clearFiles: async () => {},
};
