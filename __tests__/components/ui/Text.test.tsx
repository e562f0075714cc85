import { render, screen } from '@testing-library/react-native';
import { Screen, Text } from '../../../src/components/ui';

it.each([
  ['½', '1½ cups'],
  ['1 1/2', '1 1/2 cups'],
])('sets "%s" of "%s" in the system font', (fraction, text) => {
  render(<Text>{text}</Text>);

  expect(screen.getByText(text)).toContainElement(screen.getByText(fraction));
  expect(screen.getByText(fraction)).toHaveStyle({ fontFamily: 'System' });
});

it.each([
  ['body', 2],
  ['display', 40 / 30],
])('limits the font scale of the %s variant to %f', (variant, expectedScale) => {
  render(<Text variant={variant}>Pancakes</Text>);

  expect(screen.getByText('Pancakes')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it.each([
  ['header', 1.3],
  ['children', 2],
  ['footer', 1.3],
])('limits the font scale in the %s of a screen to %f', (propName, expectedScale) => {
  render(<Screen {...{ [propName]: <Text>Pancakes</Text> }} />);

  expect(screen.getByText('Pancakes')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
