import { findSimilarNames } from './similarNames';

const MEMBER_NAMES = ['Sarah', 'Omar', 'Mohammed', 'Lina', 'Alexander', 'B', 'خالد', 'يوسف'];

it.each([
  ['Sara', 'Sarah'],
  ['omer', 'Omar'],
  ['Lnia', 'Lina'],
  ['Muhammad', 'Mohammed'],
  ['Alex', 'Alexander'],
  ['يوسيف', 'يوسف'],
  ['سارة', 'Sarah'],
  ['محمد', 'Mohammed'],
  ['لينا', 'Lina'],
  ['Khaled', 'خالد'],
])('suggests only the matching member for %s', (name, expected) => {
  expect(findSimilarNames(name, MEMBER_NAMES)).toEqual([expected]);
});

it.each(['Tom', 'D', 'نورة'])('suggests nobody for %s', (name) => {
  expect(findSimilarNames(name, MEMBER_NAMES)).toEqual([]);
});

it('lists the closest name first', () => {
  expect(findSimilarNames('Sam', ['Samantha', 'Sami'])).toEqual(['Sami', 'Samantha']);
});
