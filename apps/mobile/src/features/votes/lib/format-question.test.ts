import { formatQuestion } from './format-question';

it('allows no line break inside a sum', () => {
  const question = { id: 'question-1', text: 'Взнос 1 500 ₽ за 2026 2027 годы' };

  expect(formatQuestion(question, 1)).toBe('2. Взнос 1\u00A0500\u00A0₽ за 2026 2027 годы');
});
