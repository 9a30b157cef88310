import type { ReactNode } from 'react';

import type { Group } from '../../../domain/group';
import { useGroupSummaries } from '../../hooks/groups/useGroupSummaries';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { renameGroup } from '../../services/groups/groups';
import { NameForm } from './NameForm';

export function RenameGroupForm({ group, onDone }: { group: Group; onDone: () => void }): ReactNode {
  const otherGroups = useGroupSummaries().data?.filter(({ id }) => id !== group.id) ?? [];
  const rename = useDatabaseMutation(renameGroup);

  return (
    <NameForm
      kind="group"
      autoFocus
      initialName={group.name}
      existingNames={otherGroups.map(({ name }) => name)}
      onSubmit={(name) => rename.mutateAsync({ id: group.id, name })}
      onSaved={onDone}
    />
  );
}
