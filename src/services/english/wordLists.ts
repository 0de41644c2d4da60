export const words = (text: string) => text.split(/\s+/);

/** Chinese is searched a character at a time, so its commonest ones must go too. */
export const STOP_WORDS = new Set(
  words(`a about above after again against all also am an and any are as at be because been before
    being below between both but by can could d did didn do does doesn doing don down during each few
    for from further had has have having he her here hers herself him himself his how i if in into is
    isn it its itself just ll m many me might more most much must my myself no nor not now of off on
    once only or other our ours out over please re s same shall she should so some such t than that
    the their theirs them themselves then there these they this those through to too under until up
    us ve very was we were what whats when where wheres which while who whom whose why will with
    would you your yours 的 了 是 吗 呢 什 么 怎 我 你 在 哪 谁 何 如 这 那 些`),
);

/** Forms that stemming does not join. The first of each stands for the rest. */
export const WORD_FAMILIES = `become became, begin began begun, break broke broken, bring brought,
  build built, buy bought, catch caught, choose chose chosen, come came, draw drew drawn,
  drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen, feel felt, fight fought,
  find found, fly flew flown flies, forget forgot forgotten, get got gotten, give gave given,
  go went gone goes, grow grew grown, hear heard, hide hid hidden, hold held, keep kept,
  know knew known, lead led, learn learnt, leave left, lend lent, lose lost, make made, mean meant,
  meet met, pay paid, ride rode ridden, rise rose risen, run ran, say said, see saw seen, sell sold,
  send sent, shoot shot, sing sang sung, sit sat, sleep slept, speak spoke spoken, spend spent,
  stand stood, steal stole stolen, swim swam, take took taken, teach taught, tell told,
  think thought, throw threw thrown, wear wore worn, win won, write wrote written, child children kid kiddo,
  man men, woman women, person people, die died dying, try tried, decide decision, own owner,
  mother mum mom, father dad, grandmother grandma granny, grandfather grandpa grandad,
  favourite favorite fave fav, colour color, flavour flavor, neighbour neighbor, centre center,
  theatre theater, licence license, programme program, grey gray, jewellery jewelry,
  organise organize, photo photograph pic, television tv telly, fridge refrigerator, film movie,
  birthday bday, appointment appt, university uni, rubbish trash garbage, puppy pup`
  .split(/,\s*/)
  .map(words);
