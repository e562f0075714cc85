import { isJsonObject, listValues, readFirstText, readLines, type JsonObject } from './jsonValues';

export interface RecipeLine {
  text: string;
  /** The nearest heading above the line, such as "For the sauce". */
  heading: string | null;
}

const MAX_SECTION_DEPTH = 4;
/** RecipeSage writes "[Sauce]", Nextcloud Cookbook "## Sauce", and sites "For the sauce:". */
const HEADING = /^\[([^\]]+)\]$|^#+ (.+)$|^([^\d.]{1,60}):$/;
const LIST_MARKER = /^(?:\d{1,3}[.)](?!\d)|[-*•] )\s*/;
const NUMBERED_STEP_BOUNDARY = /(?<=[.!?]) (?=\d{1,3}[.)] )/;
const SENTENCE_BOUNDARY =
  /(?<=[.!?])(?<!\b(?:\d+|[a-z]|approx|ca|oz|[Tt]bsp|[Tt]sp|lb|evtl|ggf|bzw|z\. ?B)\.) (?=\p{Lu})/u;

export function readIngredientLines(node: JsonObject): RecipeLine[] {
  const value = node.recipeIngredient ?? node.ingredients;
  const lines =
    typeof value === 'string' ? readLines(value) : listValues(value).flatMap(readIngredient);
  return assignHeadings(lines);
}

export function readStepLines({ recipeInstructions }: JsonObject): RecipeLine[] {
  const lines = readInstructions(recipeInstructions, MAX_SECTION_DEPTH);
  const isParagraph = typeof recipeInstructions === 'string' && lines.length === 1;
  const steps = isParagraph ? lines.flatMap(splitParagraph) : lines;
  return assignHeadings(steps.map((step) => step.replace(LIST_MARKER, '')));
}

/** Mealie and Tandoor split an ingredient into fields. Without `food`, `note` is the whole line. */
function readIngredient(item: unknown): string[] {
  if (!isJsonObject(item)) return [readFirstText(item)];

  const name = readFirstText(item.food, item.name);
  const note = readFirstText(item.note);
  if (!name) {
    return [formatHeading(item.title), readFirstText(item.display, note, item.originalText, item)];
  }
  const quantity = readFirstText(item.quantity, item.value);
  const amount =
    Number(quantity) === 0 ? [] : [padDecimals(quantity), readFirstText(item.unit, item.unitText)];
  const parts = [...amount, name, note && `(${note})`];
  return [formatHeading(item.title), parts.filter(Boolean).join(' ')];
}

/** In German, for example, the parser reads "1.125" as 1125, but "1.1250" as a decimal. */
function padDecimals(quantity: string): string {
  return /^\d+\.\d{3}$/.test(quantity) ? `${quantity}0` : quantity;
}

function readInstructions(value: unknown, remainingDepth: number): string[] {
  return listValues(value).flatMap((item) => {
    if (!isJsonObject(item)) return readLines(item);

    const children = remainingDepth
      ? readInstructions(item.itemListElement, remainingDepth - 1)
      : [];
    if (readFirstText(item['@type']).endsWith('HowToSection')) {
      return [formatHeading(item.name), ...readLines(item.text), ...children];
    }
    return [formatHeading(item.title), ...(children.length > 0 ? children : readLines(item))];
  });
}

function splitParagraph(text: string): string[] {
  return text.split(LIST_MARKER.test(text) ? NUMBERED_STEP_BOUNDARY : SENTENCE_BOUNDARY);
}

function formatHeading(value: unknown): string {
  const text = readFirstText(value);
  return text && `## ${text}`;
}

/** A heading with no line under it becomes a line itself, so that its text is kept. */
function assignHeadings(texts: string[]): RecipeLine[] {
  let heading: string | null = null;
  return texts.filter(Boolean).flatMap((text, index, lines): RecipeLine[] => {
    const match = HEADING.exec(text);
    if (!match) return [{ text, heading }];

    heading = (match[1] ?? match[2] ?? match[3] ?? '').replace(/ ?:$/, '');
    const nextLine = lines[index + 1];
    return nextLine === undefined || HEADING.test(nextLine)
      ? [{ text: heading, heading: null }]
      : [];
  });
}
