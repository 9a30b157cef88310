import { appendMemberNames, createGroupFormSchema, createNameFormSchema } from './groupForms';

function parseGroupForm(values) {
  return createGroupFormSchema(['Trip']).safeParse({ name: 'Flat', memberNames: [], memberText: '', ...values });
}

describe('createGroupFormSchema', () => {
  it('includes comma-separated names that are typed and not yet added', () => {
    const { data } = parseGroupForm({ name: ' Flat  4 ', memberNames: ['Sam'], memberText: 'Mary  Ann, لينا، Omar,' });

    expect(data).toEqual({ name: 'Flat 4', memberNames: ['Sam', 'Mary Ann', 'لينا', 'Omar'] });
  });

  it('rejects a group name that differs from an existing one only in case', () => {
    expect(parseGroupForm({ name: 'TRIP' }).error.issues).toMatchObject([{ path: ['name'], message: 'duplicate' }]);
  });

  it('rejects a name that is typed twice', () => {
    const { error } = parseGroupForm({ memberText: 'Sam, sam' });

    expect(error.issues).toMatchObject([{ path: ['memberText'], message: 'duplicate' }]);
  });
});

describe('createNameFormSchema', () => {
  it.each([
    ['  ', 'empty'],
    ['\u200f', 'empty'],
    ['احمد', 'duplicate'],
    ['me', 'reserved'],
    ['انا', 'reserved'],
    ['x'.repeat(31), 'tooLong'],
  ])('rejects the member name "%s" as %s', (name, message) => {
    expect(createNameFormSchema('member', ['أحمد']).safeParse({ name }).error.issues).toMatchObject([{ message }]);
  });
});

it.each([
  ['Sandy, Tom and Jess', ['Sandy', 'Tom', 'Jess']],
  ['Sandy, Tom, and Jess', ['Sandy', 'Tom', 'Jess']],
  ['وليد و سامي', ['وليد', 'سامي']],
])('splits "%s" into its names', (text, memberNames) => {
  expect(appendMemberNames([], text)).toEqual({ isValid: true, memberNames });
});
