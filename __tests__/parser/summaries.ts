import { parseTranscript } from '../../src/parser';

/** Returns each ingredient of `transcript` as "quantity unit name (note)". */
export function listIngredients(transcript: string, language = 'en') {
  return parseTranscript(transcript, language).ingredients.map(({ quantity, unit, name, note }) =>
    [quantity, unit, name, note && `(${note})`].filter((field) => field !== null).join(' ')
  );
}

export function listStepTexts(transcript: string, language = 'en') {
  return parseTranscript(transcript, language).steps.map(({ text }) => text);
}

export function listTimers(transcript: string, language = 'en') {
  return parseTranscript(transcript, language).steps.flatMap((step) => step.timerSeconds ?? []);
}

export function listUnusedTexts(transcript: string, language = 'en') {
  const { unusedSpans } = parseTranscript(transcript, language);
  return unusedSpans.map(({ start, end }) => transcript.slice(start, end));
}
