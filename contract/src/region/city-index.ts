import { soundOf, soundsSame, soundsStart } from './name-sound.js';
import { articleForms, bareWords, wordsOf } from './name-words.js';
import type { City } from './region.js';
import { countTypos } from './typos.js';

export type CityResolution = { city: City } | { problem: 'unknown_city' | 'ambiguous_city' };

const MAX_SUGGESTIONS = 10;

/** A name, or what was typed, in the forms that are compared. None has spaces. */
interface Spelling {
  letters: string;
  bare: string;
  sounds: string[];
}

interface KnownSpelling extends Spelling {
  city: City;
  isAlias: boolean;
  /** From each word after the first to the end. */
  tails: string[];
  articleSounds: string[];
}

type Rule = (known: KnownSpelling, typed: Spelling) => boolean;

const anyPair = (as: string[], bs: string[], test: (a: string, b: string) => boolean): boolean =>
  as.some((a) => bs.some((b) => test(a, b)));

const begins: Rule = (known, { letters, bare }) =>
  known.letters.startsWith(letters) ||
  known.bare.startsWith(letters) ||
  (bare !== '' && known.bare.startsWith(bare));

/** The ways to mean a city, strictest first. */
const WHOLE_NAME: Rule[] = [
  (known, typed) => !known.isAlias && known.letters === typed.letters,
  (known, typed) => known.letters === typed.letters,
  (known, typed) => typed.bare !== '' && known.bare === typed.bare,
  (known, typed) =>
    anyPair(known.sounds, typed.sounds, soundsSame) ||
    anyPair(known.articleSounds, typed.sounds, soundsSame),
];

const PART_OF_NAME: Rule[] = [
  (known, typed) => !known.isAlias && begins(known, typed),
  begins,
  (known, { bare }) => bare.length > 1 && known.tails.some((tail) => tail.startsWith(bare)),
  (known, typed) =>
    anyPair(known.sounds, typed.sounds, (a, b) => b.length > 2 && soundsStart(a, b)),
];

function spell(words: string[]): Spelling {
  const bare = bareWords(words);
  const sounds = bare.length > 0 ? [...new Set([soundOf(words), soundOf(bare)])] : [];
  return { letters: words.join(''), bare: bare.join(''), sounds };
}

function spellingsOf(city: City): KnownSpelling[] {
  const names = [city.names.en, city.names.ar];
  return [...new Set([...names, ...(city.aliases ?? [])]), city.id].flatMap((name, place, all) => {
    const words = wordsOf(name);
    // An id that only repeats the English name adds nothing.
    if (place === all.length - 1 && words.join() === wordsOf(city.names.en).join()) return [];
    return {
      ...spell(words),
      city,
      isAlias: !names.includes(name),
      tails: bareWords(words)
        .map((_, index, bare) => bare.slice(index).join(''))
        .slice(1),
      articleSounds: articleForms(words).map(soundOf),
    };
  });
}

/** Finds cities by what people type. The app's picker and the server share it. */
export class CityIndex {
  private readonly byId: Map<string, City>;
  private spelled?: KnownSpelling[];

  constructor(readonly cities: readonly City[]) {
    this.byId = new Map(cities.map((city) => [city.id, city]));
  }

  get(id: string): City | undefined {
    return this.byId.get(id);
  }

  /** Best match first; the region's order breaks ties. */
  suggest(text: string): City[] {
    const typed = spell(wordsOf(text));
    if (typed.letters === '') return [];
    const meant = WHOLE_NAME.flatMap((rule) => this.matching(rule, typed));
    const begun = PART_OF_NAME.flatMap((rule) => this.matching(rule, typed));
    const mistyped = meant.length > 0 ? [] : this.mistyped(typed, begun.length === 0);
    return [...new Set([...meant, ...begun, ...mistyped])].slice(0, MAX_SUGGESTIONS);
  }

  /** The one city that an id or a name means. A typo is never guessed. */
  resolve(text: string): CityResolution {
    const named = this.byId.get(text);
    if (named) return { city: named };
    const typed = spell(wordsOf(text));
    for (const rule of typed.letters === '' ? [] : WHOLE_NAME) {
      const [city, rival] = new Set(this.matching(rule, typed));
      if (city) return rival ? { problem: 'ambiguous_city' } : { city };
    }
    return { problem: 'unknown_city' };
  }

  /** Made on first use, so that an app which only shows names never pays for it. */
  private get spellings(): KnownSpelling[] {
    return (this.spelled ??= this.cities.flatMap(spellingsOf));
  }

  private matching(rule: Rule, typed: Spelling): City[] {
    return this.spellings.filter((known) => rule(known, typed)).map(({ city }) => city);
  }

  /** Fewest typos first. A name both mistyped and unfinished is a last resort. */
  private mistyped(typed: Spelling, unfinishedToo: boolean): City[] {
    const sound = typed.sounds.at(-1) ?? '';
    const scored = this.spellings.map((known) => {
      const counts = [
        countTypos(typed.letters, known.letters),
        countTypos(typed.bare, known.bare),
        countTypos(sound, known.sounds.at(-1) ?? ''),
      ];
      const costs = counts.map(({ whole, start }) =>
        Math.min(whole, unfinishedToo ? start + 0.5 : Infinity),
      );
      return { city: known.city, cost: Math.min(...costs) };
    });
    return scored
      .filter(({ cost }) => cost < Infinity)
      .sort((a, b) => a.cost - b.cost)
      .map(({ city }) => city);
  }
}
