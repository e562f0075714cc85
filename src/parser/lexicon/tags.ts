/** Word classes that a lexicon lists in every form. A word can be in several classes. */
const GRAMMAR_TAGS = {
  /** Refers to something already named: the, your, the rest of. */
  definite: false,
  /** a, an */
  indefinite: false,
  /** An unspecified quantity: some, a little. */
  quantifier: false,
  of: false,
  and: false,
  or: false,
  for: false,
  with: false,
  /** Introduces a container or a shape: in, into. */
  into: false,
  /** Any other preposition. */
  preposition: false,
  /** Joins a food to its kind or use: French "à" in "pâte à pain". */
  kindLink: false,
  /** I, you, we */
  subject: false,
  /** An object pronoun or particle after a verb: it, them, everything. */
  object: false,
  /** Stands between the start of a clause and its verb: just, want to, Spanish "lo". */
  preverb: false,
  /** Takes another verb as its complement: let, French "faire". */
  causative: false,
  /** Starts a dependent clause that follows its main clause: until, so that. */
  subordinator: false,
  /** Starts a dependent clause that precedes its main clause: once, when. */
  condition: false,
  /** then, after that, meanwhile */
  sequence: false,
  /** Excludes the food after it: without, instead of. */
  negation: false,
  /** Any other frequent word that is never part of the name of a food. */
  common: false,

  /** Never has a meaning: um, you know. */
  filler: false,
  /** Has no meaning at the edge of a clause: so, well, okay. */
  discourse: false,
  /** Retracts what was just said: no, sorry, I mean. */
  correction: false,
  /** A `correction` that can also introduce a forgotten food: sorry, wait. */
  hesitation: false,
  /** Withdraws the earlier mention of the food after it: scratch. Never a cooking verb. */
  removalCue: false,
  /** A `negation` that can precede a food and its replacement: "not", unlike "without". */
  replacementCue: false,
  /** Adds something out of order: I forgot. */
  reminder: false,
  /** Marks an anecdote: grandma, years, dollars. */
  aside: false,
  /** Precedes the name of the dish: making, recipe. */
  titleCue: false,
  /** Precedes the name of the dish even after the method: we call it, that's my. */
  namingCue: false,
  /** A verb whose object is made, not bought: form. */
  shapingCue: false,
  /** A verb whose object is a food: add, sprinkle with. */
  additionCue: false,
  /** Starts a list of ingredients: you need. */
  listCue: false,
  /** Starts the method: directions. */
  methodCue: false,
  /** Precedes the number of a written step. */
  stepLabel: false,
  /** Heads a written section that holds neither ingredients nor steps: notes, nutrition. */
  notesCue: false,
  /** The label of a control that is copied along with a web page: jump to recipe. */
  pageControl: false,
  /** Precedes a number of servings: serves. */
  servingsCue: false,
  /** Follows a number of servings: people. */
  servingsNoun: false,
  prepTimeCue: false,
  cookTimeCue: false,
  /** Marks a storage time or a total time: keeps, start to finish. */
  untimedCue: false,
  /** Directly precedes a duration that is not timed: every. */
  intervalCue: false,
  /** Precedes a number that is a setting: gas mark. */
  settingCue: false,
  /** Follows a number that is not a quantity of food: degrees, inch, times. */
  settingNoun: false,

  /** about, roughly, at least */
  approximation: false,
  /** Stands between a number and its unit: more, extra. */
  additional: false,
  /** Repeats the previous amount: the same of. */
  sameAmount: false,
  /** Applies one amount to several foods: each. */
  distributive: false,
  /** Joins the bounds of a range: to. */
  rangeLink: false,
  /** Joins the sides of a pan: by. */
  dimensionLink: false,
  /** point */
  decimalLink: false,
  /** Joins a numerator and a denominator: over. */
  fractionLink: false,
  /** Modifies a preparation: finely. */
  manner: false,
  /** A fixed note on an ingredient: to taste, for frying. */
  remark: false,
};

/** Word classes that a lexicon lists in the singular. */
const NOUN_TAGS = {
  /** Forms a name with any food: powder, breast, stock. */
  foodPart: false,
  /** Is taken from a food that the cook buys whole: juice, zest. */
  extract: false,
  /** Often listed without a quantity, so it never extends the name before it: salt. */
  seasoning: false,
  /** An ingredient only when it has a quantity. */
  water: false,
  /** Usually made during the recipe: batter, sauce. */
  product: false,
  /** Heads a part of a written recipe when it is alone on its line: filling. */
  component: false,
  /** Suggests a title: soup, pie. */
  dish: false,
  equipment: false,
  /** Counts as `unknown` inside a name, but is no food or dish by itself: Christmas, village. */
  nonFood: false,
  /** The result of cutting or shaping: wedge, ball. */
  shape: false,
};

/** Word classes that a lexicon lists in the masculine singular. */
const ADJECTIVE_TAGS = {
  /** Says what to buy, and stays in the name: red, smoked. */
  variety: false,
  /** Goes in the note: large, heaped. */
  size: false,
  /** Goes in the note: chopped, cold. */
  preparation: false,
};

/** Classes from the other tables of a lexicon, from the tokenizer and from later stages. */
const DERIVED_TAGS = {
  food: false,
  /** Refers to any member of a food group: cheese, vegetables. */
  hypernym: false,
  verb: false,
  /** A verb form that ends its clause. */
  finalVerb: false,
  /** An unlisted word in the position of a verb. */
  inferredVerb: false,
  /** An inflected form of a listed noun. */
  plural: false,
  /** A word that the lexicon lacks. */
  unknown: false,
  punctuation: false,
  sentenceEnd: false,
  /** Stands in place of a phrase that gave the servings or a time. */
  metadata: false,
  digits: false,
  clockTime: false,
  cardinal: false,
  fraction: false,
  multiplier: false,
  unit: false,
  timeUnit: false,
  /** A whole number expression; `value` is its lower bound. */
  number: false,
  /** `value` is in seconds. */
  duration: false,
  /** A quantity, a unit or both. */
  amount: false,
  /** A temperature, a size or a count of something other than food. */
  setting: false,
};

const ALL_TAGS = { ...GRAMMAR_TAGS, ...NOUN_TAGS, ...ADJECTIVE_TAGS, ...DERIVED_TAGS };

export type GrammarTag = keyof typeof GRAMMAR_TAGS;
export type NounTag = keyof typeof NOUN_TAGS;
export type AdjectiveTag = keyof typeof ADJECTIVE_TAGS;
export type Tags = Readonly<typeof ALL_TAGS>;
export type Tag = keyof Tags;

/** Every `Tags` object comes from here, so all have one hidden class and reads stay fast. */
function copyTags(tags: Tags, changes: Partial<Tags>): Tags {
  return Object.fromEntries(Object.entries({ ...tags, ...changes })) as Tags;
}

export const NO_TAGS = copyTags(ALL_TAGS, {});

const supersetCache = new Map<Tags, Map<Tag, Tags>>();

/** Returns `tags` with `tag` set. Results are cached, so thousands of words share a few objects. */
export function addTag(tags: Tags, tag: Tag): Tags {
  if (tags[tag]) return tags;
  let supersets = supersetCache.get(tags);
  if (!supersets) {
    supersets = new Map();
    supersetCache.set(tags, supersets);
  }
  let superset = supersets.get(tag);
  if (!superset) {
    superset = copyTags(tags, { [tag]: true });
    supersets.set(tag, superset);
  }
  return superset;
}

export function createTags(...tags: Tag[]): Tags {
  return tags.reduce(addTag, NO_TAGS);
}

export function addVerbTags(tags: Tags, isFinal: boolean): Tags {
  const verbTags = addTag(tags, 'verb');
  return isFinal ? addTag(verbTags, 'finalVerb') : verbTags;
}

const nonVerbCache = new Map<Tags, Tags>();

export function removeVerbTags(tags: Tags): Tags {
  const result = nonVerbCache.get(tags) ?? copyTags(tags, { verb: false, finalVerb: false });
  nonVerbCache.set(tags, result);
  return result;
}
