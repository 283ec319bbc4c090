const KB = 1000;
const MB = 1000 * KB;

/** "340 KB", "2.4 MB", "31 MB": two digits, which is all that an estimate is good for. */
export function roughFileSize(byteCount: number): string {
  const rounded = Number(Math.max(byteCount, KB).toPrecision(2));
  return rounded < MB ? `${Math.round(rounded / KB)} KB` : `${rounded / MB} MB`;
}
