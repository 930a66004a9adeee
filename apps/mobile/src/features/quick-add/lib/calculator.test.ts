import { applyKey, evaluateExpression } from './calculator';

const typeKeys = (keys) => keys.split(' ').reduce(applyKey, '');

it.each([
  ['5 8 0', '580'],
  ['0 00 5', '5'],
  ['+ 5', '5'],
  ['5 + ×', '5×'],
  ['5 8 backspace', '5'],
  ['5 + 0 3', '5+3'],
  ['9 00 00 00 00 00', '900000000'],
])('turns the keys %s into %s', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

it.each([
  ['', 0],
  ['1200+380', 1_580],
  ['100+200×3', 700],
  ['1000−200×2', 600],
  ['1000÷3', 333],
  ['980×110÷100', 1_078],
  ['580+', 580],
  ['580×', 580],
  ['5÷0', 0],
  ['100−300', -200],
])('evaluates %j to %i', (expression, expected) => {
  expect(evaluateExpression(expression)).toBe(expected);
});
