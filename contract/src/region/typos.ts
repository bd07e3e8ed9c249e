export interface Typos {
  /** Between what was typed and the whole name. */
  whole: number;
  /** Between what was typed and the closest beginning of the name. */
  start: number;
}

const TOO_MANY: Typos = { whole: Infinity, start: Infinity };

/** A short word is within one slip of too many names. */
function forgivenIn(typed: string): number {
  if (typed.length < 4) return 0;
  return typed.length < 8 ? 1 : 2;
}

/** Counts wrong, missing, extra and swapped letters. More than can be forgiven is Infinity. */
export function countTypos(typed: string, name: string): Typos {
  const forgiven = forgivenIn(typed);
  if (forgiven === 0 || typed.length > name.length + forgiven) return TOO_MANY;
  let older: number[] = [];
  let above: number[] = [];
  for (let n = 0; n <= name.length; n += 1) above.push(n);
  for (let t = 1; t <= typed.length; t += 1) {
    const row = [t];
    for (let n = 1; n <= name.length; n += 1) {
      const swapped = typed[t - 1] === name[n - 2] && typed[t - 2] === name[n - 1];
      row[n] = Math.min(
        (above[n - 1] ?? Infinity) + (typed[t - 1] === name[n - 1] ? 0 : 1),
        (above[n] ?? Infinity) + 1,
        (row[n - 1] ?? Infinity) + 1,
        swapped ? (older[n - 2] ?? Infinity) + 1 : Infinity,
      );
    }
    if (Math.min(...row) > forgiven) return TOO_MANY;
    older = above;
    above = row;
  }
  const whole = above[name.length] ?? Infinity;
  return { whole: whole > forgiven ? Infinity : whole, start: Math.min(...above) };
}
