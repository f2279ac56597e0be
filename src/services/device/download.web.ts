/** Long enough for the browser to have read the file. */
const KEEP_MS = 30_000;

export function download(fileName: string, file: Blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
