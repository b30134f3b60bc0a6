import { calculateFigureFontSize } from './figure-font-size';

describe('calculateFigureFontSize', () => {
  it('keeps the font size of a number that fits', () => {
    expect(calculateFigureFontSize('$1,234.56', 'display')).toBe(36);
  });

  it('reduces the font size in proportion to the length of a long number', () => {
    expect(calculateFigureFontSize('$123,456,789', 'display')).toBe(27);
  });

  it('keeps the font size of a value that can wrap at a space', () => {
    expect(calculateFigureFontSize('1,203 of 1,255', 'heading')).toBe(18);
  });
});
