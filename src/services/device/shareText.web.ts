import { download } from './download.web';

/** Most desktop browsers have no share sheet, so the text is downloaded. */
export async function shareText(title: string, text: string) {
  download(`${title}.txt`, new Blob([text], { type: 'text/plain' }));
}
