import { getTranscriptSegments } from '../../src/utils/transcriptSegments';

it('marks a clock time inside an unused span', () => {
  const spans = { unusedSpans: [{ start: 5, end: 19 }], clockTimeSpans: [{ start: 11, end: 15 }] };

  expect(getTranscriptSegments('Mix. It is 1:30 now', spans)).toEqual([
    { text: 'Mix. ', mark: null },
    { text: 'It is ', mark: 'unused' },
    { text: '1:30', mark: 'clockTime' },
    { text: ' now', mark: 'unused' },
  ]);
});
