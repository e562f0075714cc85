import {
  displayNameSchema,
  emailSchema,
  handleSchema,
  inviteCodeSchema,
} from '../../src/schemas/account';

it.each([
  [' Sam+Food@Example.com ', 'sam+food@example.com', emailSchema],
  ["o'brien@example.co.uk", "o'brien@example.co.uk", emailSchema],
  [' @Sam_99 ', 'sam_99', handleSchema],
  ['Add me on Tellspoon. Open Menu, then Friends, and find @sam', 'sam', handleSchema],
  ['k7mp 4xrt', 'K7MP4XRT', inviteCodeSchema],
  [' K7MP-4XRT\n', 'K7MP4XRT', inviteCodeSchema],
  ['  Nina Pérez ', 'Nina Pérez', displayNameSchema],
])('normalizes %j to %j', (input, expected, schema) => {
  expect(schema.parse(input)).toBe(expected);
});

it.each([
  ['', /Enter your e-mail/, emailSchema],
  ['sam@example', /doesn’t look like/, emailSchema],
  ['@ab', /3 to 20/, handleSchema],
  ['a'.repeat(21), /3 to 20/, handleSchema],
  ['josé', /only the letters/, handleSchema],
  ['sam cook', /only the letters/, handleSchema],
  ['sam@example', /only the letters/, handleSchema],
  ['K7MP4XR', /8 letters and numbers/, inviteCodeSchema],
  ['   ', /Enter your name/, displayNameSchema],
  ['a'.repeat(61), /60 characters/, displayNameSchema],
])('rejects %j with %s', (input, expectedMessage, schema) => {
  expect(schema.safeParse(input).error?.issues[0]?.message).toMatch(expectedMessage);
});

it('counts an emoji in a name as one character', () => {
  expect(displayNameSchema.safeParse('🥄'.repeat(60)).success).toBe(true);
});
