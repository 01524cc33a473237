/** The sdbm hash. Its multiplier is odd, so changing any one character always changes the result. */
export function checksum(text: string): number {
  let sum = 1;
  for (let index = 0, { length } = text; index < length; index++) {
    sum = (sum * 65_599 + text.charCodeAt(index)) | 0;
  }
  return sum >>> 0;
}
