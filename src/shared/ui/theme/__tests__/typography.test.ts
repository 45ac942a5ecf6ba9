import {typography} from '../typography';

it('names the medium family wherever the weight is 500, which Android would draw regular', () => {
  const families = Object.values(typography)
    .filter(style => 'fontWeight' in style && style.fontWeight === '500')
    .map(style => style.fontFamily);

  expect(new Set(families)).toEqual(new Set(['sans-serif-medium']));
});
