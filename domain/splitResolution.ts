import { SELF_NAME } from './api/parseMessage';
import { listActiveMembers, type GroupWithMembers } from './group';
import type { SplitChoice, SplitDraft } from './groupChat';
import { findMemberNameError, includesName, isSameName, listUniqueNames } from './groupNames';
import { findSimilarNames } from './similarNames';

export type SplitQuestion =
  | { kind: 'noGroup' }
  | { kind: 'whichGroup'; groups: GroupWithMembers[] }
  | { kind: 'similarName'; group: GroupWithMembers; name: string; similarNames: string[] }
  | { kind: 'newNames'; group: GroupWithMembers; names: string[] }
  | { kind: 'unknownExclusion'; group: GroupWithMembers; name: string; similarNames: string[] };

export interface ResolvedSplit {
  kind: 'resolved';
  group: GroupWithMembers;
  /** Names to add to the group before the expense is logged. */
  newNames: string[];
  participantNames: string[];
}

type SplitResolution =
  SplitQuestion | { kind: 'invalidName' } | { kind: 'noParticipants'; group: GroupWithMembers } | ResolvedSplit;

function listActiveNames(group: GroupWithMembers): string[] {
  return listActiveMembers(group.members).map(({ name }) => name);
}

function omitNames(names: readonly string[], omittedNames: readonly string[]): string[] {
  return names.filter((name) => !includesName(omittedNames, name));
}

/** Returns the people other than the user who pay or share. A name that appears only after "except" is not one. */
function listInvolvedNames(draft: SplitDraft): string[] {
  const names = [draft.payerName, ...omitNames(draft.sharedByNames, draft.excludeNames)];
  return omitNames(listUniqueNames(names), [SELF_NAME]);
}

function countMissingNames(draft: SplitDraft, group: GroupWithMembers): number {
  return omitNames([...listInvolvedNames(draft), ...draft.excludeNames], listActiveNames(group)).length;
}

/** Returns the question about the first name that the group lacks, or null when every name is known or confirmed. */
function findNameQuestion(draft: SplitDraft, group: GroupWithMembers): SplitQuestion | null {
  const knownNames = [...listActiveNames(group), ...draft.confirmedNames];
  const otherNames = omitNames(knownNames, [SELF_NAME]);

  const unknownNames = omitNames(listInvolvedNames(draft), knownNames);
  for (const name of unknownNames) {
    const similarNames = findSimilarNames(name, omitNames(otherNames, draft.confirmedNames));
    if (similarNames.length > 0) return { kind: 'similarName', group, name, similarNames };
  }
  if (unknownNames.length > 0) return { kind: 'newNames', group, names: unknownNames };

  // An archived member is already outside "everyone", so excluding one needs no question.
  const [name] = omitNames(draft.excludeNames, [...knownNames, ...group.members.map((member) => member.name)]);
  if (name === undefined) return null;
  return { kind: 'unknownExclusion', group, name, similarNames: findSimilarNames(name, otherNames) };
}

function resolveInGroup(draft: SplitDraft, group: GroupWithMembers): SplitResolution {
  const question = findNameQuestion(draft, group);
  if (question !== null) return question;

  const activeNames = listActiveNames(group);
  const newNames = omitNames(draft.confirmedNames, activeNames);
  const candidateNames = draft.sharedByNames.length > 0 ? draft.sharedByNames : [...activeNames, ...newNames];
  const participantNames = omitNames(listUniqueNames(candidateNames), draft.excludeNames);
  if (omitNames(participantNames, [draft.payerName]).length === 0) return { kind: 'noParticipants', group };
  return { kind: 'resolved', group, newNames, participantNames };
}

/** Decides whether the draft can be logged, and otherwise what to ask next. */
export function resolveSplit(draft: SplitDraft, groups: readonly GroupWithMembers[]): SplitResolution {
  if (listInvolvedNames(draft).some((name) => findMemberNameError(name, []) !== null)) return { kind: 'invalidName' };
  if (groups.length === 0) return { kind: 'noGroup' };

  const completeGroups = groups.filter((group) => countMissingNames(draft, group) === 0);
  const candidates = completeGroups.length > 0 ? completeGroups : [...groups];
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;
  // A selected group that has since been deleted is never replaced without asking.
  const group = draft.groupId === null ? onlyCandidate : groups.find(({ id }) => id === draft.groupId);
  if (group !== undefined) return resolveInGroup(draft, group);

  candidates.sort((first, second) => countMissingNames(draft, first) - countMissingNames(draft, second));
  return { kind: 'whichGroup', groups: candidates };
}

function listReplacements(name: string, similarNames: readonly string[]): SplitChoice[] {
  return similarNames.map((memberName) => ({ kind: 'replaceName', name, memberName }));
}

/** Returns the buttons of a question, the likeliest answer first. */
export function listChoices(question: SplitQuestion, draft: SplitDraft, suggestedGroupName: string): SplitChoice[] {
  const cancel: SplitChoice = { kind: 'cancel' };
  const createGroup: SplitChoice = {
    kind: 'createGroup',
    groupName: suggestedGroupName,
    memberNames: listInvolvedNames(draft),
  };
  switch (question.kind) {
    case 'noGroup':
      return [createGroup, cancel];
    case 'whichGroup':
      return [
        ...question.groups.map(({ id, name }): SplitChoice => ({ kind: 'selectGroup', groupId: id, groupName: name })),
        createGroup,
        cancel,
      ];
    case 'similarName':
      return [
        ...listReplacements(question.name, question.similarNames),
        { kind: 'addMembers', names: [question.name] },
        cancel,
      ];
    case 'newNames':
      return [{ kind: 'addMembers', names: question.names }, createGroup, cancel];
    case 'unknownExclusion':
      return [
        ...listReplacements(question.name, question.similarNames),
        { kind: 'ignoreExclusion', name: question.name },
        cancel,
      ];
  }
}

export function replaceDraftName(draft: SplitDraft, name: string, memberName: string): SplitDraft {
  function replaceName(candidate: string): string {
    return isSameName(candidate, name) ? memberName : candidate;
  }
  return {
    ...draft,
    payerName: replaceName(draft.payerName),
    sharedByNames: draft.sharedByNames.map(replaceName),
    excludeNames: draft.excludeNames.map(replaceName),
  };
}

export function ignoreExclusion(draft: SplitDraft, name: string): SplitDraft {
  return { ...draft, excludeNames: omitNames(draft.excludeNames, [name]) };
}
