// The small English words that shape a name or a question without naming anything.
import { root, wordSet } from './words';

/** Carry no meaning in a search. */
export const fillers = wordSet(`
  a an the my our your his her their its it i im ive id ill we weve me us you he she they them
  is are was were be been being am do does did has have had having can could would should shall
  where wheres what whats which who whos how when why there theres here this that thats these those
  to of for and or with at as so if but about from by some any all every please just really very
  find finding looking look show need needs needed want wanted put keep keeps kept left leave
  got get stored store located hid hide hidden live lives use used using again still now help
  something anything everything someone somewhere oh ok hey hi um bloody damn seen last`);

export const placeWords = wordSet(`
  in on under behind inside beside near above below underneath beneath next over into by at`);

/** "Camping stuff" asks for a subject, not for a thing called stuff. */
export const vagueNouns = wordSet(`
  stuff thing item supply gear equipment bit bob piece product accessory essential good
  material thingy related work kind type sort`);

/** "Screwdriver set" names screwdrivers. */
export const amounts = wordSet(`
  set kit pack packet pair collection assortment stash spare extra refill replacement bundle
  lot selection stock backup copy original etc x`);

/** Tell one of a thing from another, and are often remembered differently from how they were saved. */
export const describers = wordSet(`
  red orange yellow green blue purple pink brown black white grey gray silver gold big small little
  large tiny long short old new good best nice spare extra other second main favourite favorite
  usual heavy portable cordless electric digital wooden plastic metal backup emergency top bottom high low
  upper lower right middle back front`);

export const negations = wordSet(`
  no not wont cant cannot doesnt isnt dont didnt arent wasnt hasnt havent couldnt never stopped`);

/** Say that something is wrong, without saying what would help. */
export const troubleWords = wordSet(`
  broken broke working dead died stuck jammed faulty problem trouble issue wrong fix repair reset
  lost missing misplaced out off down up gone empty low change replace check turn switch open
  start starting noise noisy funny weird making acting playing`);

const notCues = wordSet(`
  a an the my our your his her their its it i im ive we me is are was were be been am to of for and with at some do does`);

/** The form in which a word of a question is compared with a word of a problem; '' for none. */
export function cueOf(word: string): string {
  if (notCues.has(word)) return '';
  return negations.has(word) ? 'not' : root(word);
}
