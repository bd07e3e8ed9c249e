/** A browser draws a glyph whole, even outside its line. */
export function glyphRoom(): undefined {}
