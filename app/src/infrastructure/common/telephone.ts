import type { Telephone } from '../../domain/telephone';

/** Keeps what a dialler understands. "+44 (0)20" drops its trunk zero, and an extension follows a pause. */
function diallable(number: string) {
  return number
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/(ext[a-zó]*|x)[.:\s]*(?=\d+\s*$)/i, ',')
    .replace(/[^\d+*#,]/g, '')
    .replaceAll('#', '%23');
}

export function createTelephone(
  open: (url: string) => Promise<unknown>,
  { isApple }: { isApple: boolean },
): Telephone {
  return {
    async call(number) {
      await open(`tel:${diallable(number)}`);
    },
    async text(number, body) {
      const [line] = diallable(number).split(',');
      await open(`sms:${line}${isApple ? '&' : '?'}body=${encodeURIComponent(body)}`);
    },
  };
}
