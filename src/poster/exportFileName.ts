/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_CODE_POINTS = 60;

/** Letters and digits of any script, so a name can never be read as a path or an address. */
export function exportFileName(posterName: string) {
  const words = posterName
    .normalize('NFC')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  const stem = [...(words ?? []).join('-')].slice(0, MAX_CODE_POINTS).join('');
  return stem ? `${stem}-poster.png` : 'poster.png';
}
