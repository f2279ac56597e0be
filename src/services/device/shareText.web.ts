/** Most desktop browsers have no share sheet, so the text is downloaded. */
export async function shareText(title: string, text: string) {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = `${title}.txt`;
  link.click();
}
