import type { Lexicon } from '../lexicon/types';
import { extractMetadata } from '../spoken/metadata';
import { findTitle } from '../spoken/title';
import type { TermList } from '../terms/termList';
import { capitalizeText } from '../text';
import type { RecipeMetadata } from '../types';
import { analyzeLines, type AnalyzedLine } from './analyzeLines';
import {
  inferSection,
  isLabelledNote,
  isPageControl,
  isSubheading,
  isTitleLine,
  startsMethod,
  type Section,
} from './lineKinds';
import type { Line } from './lines';

export interface ItemLine extends Line {
  /** The subheading above the line: "For the sauce". */
  component: string | null;
}

export interface IngredientLine extends ItemLine {
  /** The line holds a whole list: "Ingredients: 2 eggs, salt". */
  isInlineList: boolean;
}

interface WrittenSections {
  title: string;
  ingredients: IngredientLine[];
  steps: ItemLine[];
  unused: Line[];
  metadata: RecipeMetadata;
  tags: string[];
  /** Whether a heading, a list or a field shows that the text is laid out as a recipe. */
  hasLayout: boolean;
  hasIngredientsHeading: boolean;
}

/** Reads a line such as "Serves 4 | Prep time: 10 min" into `sections`. Returns whether it is one. */
function readFields(
  line: Line,
  terms: TermList,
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
  if (!hasField || rest.items.some(({ tags }) => tags.food || tags.verb)) return false;
  sections.metadata.servings ??= servings;
  sections.metadata.prepMin ??= prepMin;
  sections.metadata.cookMin ??= cookMin;
  return true;
}

/** Adds an ingredient or a step. The subheading above it is then no longer unused. */
function addItem(
  { line, words }: AnalyzedLine,
  section: 'ingredients' | 'steps',
  subheading: Line | null,
  sections: WrittenSections
): void {
  const isFirstItem = sections.unused.at(-1) === subheading;
  if (isFirstItem) sections.unused.pop();
  const component = subheading?.text.replace(/ ?:$/, '') ?? null;
  if (section === 'steps') {
    sections.steps.push({ ...line, component: isFirstItem ? component : null });
    return;
  }
  const isInlineList = words.getTags(0).listCue && line.marker === null;
  sections.ingredients.push({ ...line, component, isInlineList });
}

/** Adds each of `rows`, which follow the title, to its field or its section of `sections`. */
function assignLines(rows: AnalyzedLine[], sections: WrittenSections, lexicon: Lexicon): void {
  // With an ingredients heading further down, the first lines are an introduction.
  let section: Section | null = sections.hasIngredientsHeading ? 'unused' : null;
  let subheading: Line | null = null;
  for (const [index, row] of rows.entries()) {
    const { line, terms, words, heading } = row;
    const isInList = section === 'ingredients' || section === 'steps';
    const isListItem = isInList && !heading && (line.marker !== null || line.indent > 0);
    const hasFields = !isListItem && readFields(line, terms, sections, lexicon);
    sections.hasLayout ||= hasFields;
    if (heading) section = heading;
    const isStepNumber = section === 'steps' && !isListItem && /^\d{1,2}$/.test(line.text);
    if (heading || hasFields || isStepNumber) continue;
    if (section === 'unused' || isPageControl(line, words) || isLabelledNote(line, terms)) {
      sections.unused.push(line);
      continue;
    }
    if (section === 'ingredients' && startsMethod(line, words)) section = 'steps';
    const continuesStep = section === 'steps' && line.indent > 0;
    if (!continuesStep && isSubheading(line, words, rows[index + 1]?.line)) subheading = line;
    const lineSection = section ?? inferSection(line, words, sections);
    if (line === subheading || lineSection === 'unused') sections.unused.push(line);
    else addItem(row, lineSection, subheading, sections);
  }
}

/** Reads the first line verbatim, unless it opens a message: "hey! here's that leek soup". */
function readTitle({ line, terms }: AnalyzedLine, hasHeadings: boolean, lexicon: Lexicon): string {
  if (line.marker === 'heading') return line.text;
  const { discourse, titleCue } = terms.getTags(0);
  const isMessage = !hasHeadings && (discourse || titleCue);
  const dishName = isMessage ? terms.getText(findTitle(terms, lexicon.syntax)) : '';
  return capitalizeText(dishName) || line.fullText;
}

/** Assigns each of `lines` to the title, a field, the ingredients or the steps. */
export function findSections(lines: Line[], lexicon: Lexicon): WrittenSections {
  const rows = analyzeLines(lines, lexicon);
  const titleIndex = rows.findIndex(({ line, words }) => !isPageControl(line, words));
  const leadingControls = rows.splice(0, titleIndex);
  const headings = rows.map(({ heading }) => heading);
  const sections: WrittenSections = {
    title: '',
    metadata: { servings: null, prepMin: null, cookMin: null },
    tags: [],
    ingredients: [],
    steps: [],
    unused: leadingControls.map(({ line }) => line),
    hasIngredientsHeading: headings.includes('ingredients'),
    hasLayout: rows.some(({ heading, line }) => heading !== null || line.marker !== null),
  };
  const [first, ...rest] = rows;
  if (!first) return sections;
  const { line, words, heading } = first;
  const hasTitle = headings.includes('ingredients', 1) || (!heading && isTitleLine(line, words));
  if (hasTitle) sections.title = readTitle(first, sections.hasIngredientsHeading, lexicon);
  assignLines(hasTitle ? rest : rows, sections, lexicon);
  return sections;
}
