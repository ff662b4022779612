import { parsePhraseList } from '../page/phrases.js';

/** What stands before the number of a train. */
export const TRAIN_CATEGORIES = `ice, ic, ec, ece, ecx, en, nj, rj, rjx, re, rb, ire, ir, rex, cjx
  flx, wb, mex, tgv, inoui, tgv inoui, lyria, tgv lyria, ouigo, ter, intercités, es, est, eurostar
  tha, thalys, ave, avlo, alvia, avant, md, euromed, iryo, ap, alfa pendular, intercidades, fr, fa
  fb, av, frecciarossa, frecciargento, frecciabianca, italo, rv, reg, regionale, regionale veloce
  regional, intercity, intercity direct, intercity notte, icn, icd, eurocity, nightjet, railjet
  railjet xpress, sprinter, eip, eic, tlk, sc, acela, snabbtåg, nozomi, hikari, kodama, sakura
  hayabusa, ktx`;

const WORD_CODES = new Set(
  parsePhraseList(`at, to, no, nr, in, on, or, is, of, by, be, as, an, am, pm, up, us, we, my, ab, um
    im, zu, de, du, le, la, el, en, et, au, al, da, di, do, il, na, em, os, om, op, te, se, si, un
    id, st, pl, wg, kg, km, cm, pc, co, po, cp, fl, ca, rd, mr, dr, est`),
);

/** True for a carrier code or a train category that is also a common word, as in "at 10". */
export function isWordCode(code) {
  return WORD_CODES.has(code);
}
