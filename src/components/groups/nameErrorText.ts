import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';

import type { NameKind } from '../../../domain/groupForms';
import { MAX_GROUP_NAME_LENGTH, MAX_MEMBER_NAME_LENGTH } from '../../../domain/groupNames';

/** `error.message` is a `NameError`. */
export function getNameErrorText(t: TFunction, kind: NameKind, error: FieldError | undefined): string | undefined {
  switch (error?.message) {
    case 'empty':
    case 'duplicate':
      return t(`groups.nameErrors.${kind}.${error.message}`);
    case 'tooLong':
      return t('groups.nameErrors.tooLong', {
        maxLength: kind === 'group' ? MAX_GROUP_NAME_LENGTH : MAX_MEMBER_NAME_LENGTH,
      });
    case 'reserved':
      return t('groups.nameErrors.reserved');
    default:
      return undefined;
  }
}
