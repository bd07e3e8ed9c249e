/** Digits that stand for Arabic letters in chat: ma7alla, sa3id. */
const CHAT_LETTERS: Record<string, string> = { 2: '', 3: '', 5: 'kh', 7: 'h' };

/** Applied in order, these bring English, French and scholarly spellings together. */
const RESPELLINGS: [RegExp, string][] = [
  [/ch/g, 'sh'],
  [/ph/g, 'f'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/gu(?=[ei])|d?j/g, 'g'],
  [/([dgkt])h/g, '$1'],
  [/[ow]/g, 'u'],
  [/y|ee/g, 'i'],
  [/([a-z])\1+/g, '$1'],
  [/a[ie]/g, 'A'],
  [/ei/g, 'e'],
  [/ذ/g, 'د'],
  [/ث/g, 'ت'],
  [/ظ/g, 'ض'],
];

/** An e is written for a, for i, and for the glide in Shaykh. They never stand for each other. */
const WRITTEN_AS_E = 'aiA';

function wordSound(word: string): string {
  const isChat = /[a-z]/.test(word) && !/\d\d/.test(word);
  const spelled = isChat ? word.replace(/\d/g, (digit) => CHAT_LETTERS[digit] ?? digit) : word;
  return spelled.replace(/([aeiouy])h$/, '$1').replace(/ه$/, 'ا');
}

/** One spelling for the many ways in which a name is romanised. Compare with `soundsStart`. */
export function soundOf(words: string[]): string {
  return RESPELLINGS.reduce(
    (sound, [written, said]) => sound.replace(written, said),
    words.map(wordSound).join(''),
  );
}

function alike(a: string, b: string): boolean {
  return a === b || (a === 'e' && WRITTEN_AS_E.includes(b));
}

export function soundsStart(sound: string, start: string): boolean {
  if (start.length > sound.length) return false;
  for (let at = 0; at < start.length; at += 1) {
    const a = sound.charAt(at);
    const b = start.charAt(at);
    if (!alike(a, b) && !alike(b, a)) return false;
  }
  return true;
}

export function soundsSame(a: string, b: string): boolean {
  return a.length === b.length && soundsStart(a, b);
}
