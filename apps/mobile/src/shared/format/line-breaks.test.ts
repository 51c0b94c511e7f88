import { hyphenateLongWords, joinRanges } from './line-breaks';

const revealMarks = (text: string) => text.replaceAll('\u00AD', '~').replaceAll('\u2060', '+');

it.each([
  ['Участок 15-16', 'Участок 15-+16'],
  ['16–30 Nov', '16–+30 Nov'],
  ['+7 900 000-00-01', '+7 900 000-00-01'],
  ['2027-01-11', '2027-01-11'],
])('joins only a short range in %s', (text, expected) => {
  expect(revealMarks(joinRanges(text))).toBe(expected);
});

it('hyphenates only long Russian words', () => {
  const text = 'работников приборостроительного завода, telecommunications';

  expect(revealMarks(hyphenateLongWords(text))).toBe(
    'работников при~бо~ро~стро~и~тель~но~го завода, telecommunications',
  );
});
