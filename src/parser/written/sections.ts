import type { Tags } from '../lexicon/tags';
import type { Lexicon } from '../lexicon/types';
import { extractMetadata } from '../spoken/metadata';
import { isEdible } from '../terms/predicates';
import { readTerms } from '../terms/readTerms';
import { getTags, type Term } from '../terms/term';
import type { RecipeMetadata } from '../types';
import { isNestedLine, type Line } from './lines';

type Section = 'ingredients' | 'steps' | 'unused';

export interface IngredientLine extends Line {
  /** The subheading above the line: "For the sauce". */
  component: string | null;
  /** The line holds a whole list: "Ingredients: 2 eggs, salt". */
  isInlineList: boolean;
}

interface WrittenSections {
  title: string;
  ingredients: IngredientLine[];
  steps: Line[];
  unused: Line[];
  metadata: RecipeMetadata;
  tags: string[];
  /** Whether a heading, a list or a field shows that the text is laid out as a recipe. */
  hasLayout: boolean;
  hasIngredientsHeading: boolean;
}

const MAX_HEADING_WORD_COUNT = 5;
const MAX_TITLE_WORD_COUNT = 14;
const MAX_UNQUANTIFIED_WORD_COUNT = 6;

function isWord({ tags }: Term): boolean {
  return !tags.punctuation;
}

function hasTag(terms: Term[], predicate: (tags: Tags) => boolean): boolean {
  return terms.some(({ tags }) => predicate(tags));
}

/** Returns the section that `line` heads, such as "Ingredients for 4:", or null. */
function readHeading(line: Line, words: Term[]): Section | null {
  if (line.marker === 'bullet' || line.marker === 'number') return null;
  const first = getTags(words, getTags(words, 0).definite ? 1 : 0);
  const isShort = words.length <= MAX_HEADING_WORD_COUNT;
  if (!isShort || hasTag(words, (tags) => tags.duration)) return null;
  if (first.listCue && (line.text.endsWith(':') || !hasTag(words, (tags) => tags.food)))
    return 'ingredients';
  if (words.length > 2) return null;
  if (first.methodCue || (first.stepLabel && getTags(words, 1).digits)) return 'steps';
  return first.notesCue ? 'unused' : null;
}

/** Whether `line` names one component of the dish: "For the sauce:". */
function isSubheading(line: Line, words: Term[]): boolean {
  if (line.marker !== null) return line.marker === 'heading';
  const isLabel =
    line.text.endsWith(':') || (getTags(words, 0).for && !hasTag(words, (tags) => tags.amount));
  return isLabel && words.length <= MAX_HEADING_WORD_COUNT;
}

/** Infers the section of a line that is under no heading. */
function inferSection(line: Line, words: Term[], sections: WrittenSections): Section {
  const isSentence = hasTag(words, (tags) => tags.verb || tags.duration);
  const hasSteps = sections.steps.length > 0;
  const isShort = words.length <= MAX_UNQUANTIFIED_WORD_COUNT;
  const endsSentence = /[.!。]$/.test(line.text);
  const first = getTags(words, 0);
  if (first.listCue) return 'ingredients';
  if (first.amount && !first.indefinite && !(isSentence && (hasSteps || endsSentence)))
    return 'ingredients';
  if (isSentence || line.marker === 'number' || hasSteps) return 'steps';
  const isItem = line.marker === 'bullet' || hasTag(words, (tags) => tags.amount || isEdible(tags));
  if (isItem && (isShort || !endsSentence)) return 'ingredients';
  if (sections.ingredients.length === 0) return 'unused';
  return isShort && !endsSentence ? 'ingredients' : 'steps';
}

/** Whether a line under the ingredients heading starts a method that has no heading. */
function startsMethod(line: Line, words: Term[]): boolean {
  if (line.marker === 'bullet' || !hasTag(words, (tags) => tags.verb)) return false;
  return line.marker === 'number' || getTags(words, 0).verb || line.text.endsWith('.');
}

/** Reads a line such as "Serves 4 | Prep time: 10 min" into `sections`. Returns whether it is one. */
function readFields(
  line: Line,
  terms: Term[],
  sections: WrittenSections,
  lexicon: Lexicon
): boolean {
  const tagsLabel = `${lexicon.labels.tags}:`;
  if (line.text.startsWith(tagsLabel)) {
    sections.tags = line.text
      .slice(tagsLabel.length)
      .split(',')
      .map((tag) => tag.trim());
    return true;
  }
  const { metadata, terms: rest } = extractMetadata(terms);
  const { servings, prepMin, cookMin } = metadata;
  const hasField = servings !== null || prepMin !== null || cookMin !== null;
  if (!hasField || hasTag(rest, (tags) => tags.food || tags.verb)) return false;
  sections.metadata.servings ??= servings;
  sections.metadata.prepMin ??= prepMin;
  sections.metadata.cookMin ??= cookMin;
  return true;
}

function isTitleLine(line: Line, words: Term[]): boolean {
  if (line.marker === 'heading') return true;
  const first = words[0];
  const isIngredient = first?.tags.amount && (first.unit !== null || first.tags.digits);
  return line.marker === null && !isIngredient && words.length <= MAX_TITLE_WORD_COUNT;
}

/** Assigns each of `lines` to the title, a field, the ingredients or the steps. */
export function findSections(lines: Line[], lexicon: Lexicon): WrittenSections {
  const rows = lines.map((line, index) => {
    const terms = readTerms(line.text, lexicon);
    const words = terms.filter(isWord);
    const isContinuation = isNestedLine(line, lines[index - 1]);
    return { line, terms, words, heading: isContinuation ? null : readHeading(line, words) };
  });
  const hasHeadings = rows.some(({ heading }) => heading !== null);
  const hasLaterIngredientsHeading = rows.slice(1).some(({ heading }) => heading === 'ingredients');
  const hasIngredientsHeading = hasLaterIngredientsHeading || rows[0]?.heading === 'ingredients';
  const sections: WrittenSections = {
    title: '',
    metadata: { servings: null, prepMin: null, cookMin: null },
    tags: [],
    ingredients: [],
    steps: [],
    unused: [],
    hasIngredientsHeading,
    hasLayout: hasHeadings || lines.some(({ marker }) => marker !== null),
  };
  let section: Section | null = null;
  let componentLine: Line | null = null;
  for (const [index, { line, terms, words, heading }] of rows.entries()) {
    if (index === 0 && (hasLaterIngredientsHeading || (!heading && isTitleLine(line, words)))) {
      sections.title = line.marker === 'heading' ? line.text : line.fullText;
      continue;
    }
    const isListItem = section !== null && (line.marker !== null || line.indent > 0) && !heading;
    const hasFields = !isListItem && readFields(line, terms, sections, lexicon);
    sections.hasLayout ||= hasFields;
    section =
      heading ?? (section === 'ingredients' && startsMethod(line, words) ? 'steps' : section);
    if (heading || hasFields) continue;
    const isIntroduction = section === null && hasIngredientsHeading;
    if (!isIntroduction && section !== 'steps' && isSubheading(line, words)) {
      componentLine = line;
      sections.unused.push(line);
      continue;
    }
    const lineSection = isIntroduction
      ? 'unused'
      : (section ?? inferSection(line, words, sections));
    if (lineSection !== 'ingredients') {
      sections[lineSection].push(line);
      continue;
    }
    if (componentLine && sections.unused.at(-1) === componentLine) sections.unused.pop();
    const component = componentLine?.text.replace(/ ?:$/, '') ?? null;
    sections.ingredients.push({
      ...line,
      component,
      isInlineList: getTags(words, 0).listCue && line.marker === null,
    });
  }
  return sections;
}
