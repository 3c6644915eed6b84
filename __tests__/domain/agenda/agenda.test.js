import { selectPreviewItems } from '../../../domain/agenda/agenda.js';

test('a long list hides no other from the preview', () => {
  const dueLists = [['visit 1', 'visit 2', 'visit 3', 'visit 4'], ['signing'], ['call']];

  expect(selectPreviewItems(dueLists, [], 4)).toEqual(['visit 1', 'visit 2', 'signing', 'call']);
});

test('later items only fill the rows that are left', () => {
  expect(selectPreviewItems([[], ['call']], ['later 1', 'later 2'], 2)).toEqual([
    'call',
    'later 1',
  ]);
});
