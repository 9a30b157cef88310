export default {
  loggedWithShare: 'Split in {{group}}. Your share is {{share}}.',
  loggedWithoutShare: '{{amount}} split in {{group}}, and none of it is yours. My favourite kind of bill.',
  questions: {
    noGroup: 'Splitting {{amount}} needs a group, and you don’t have one yet. Shall we start one?',
    whichGroup: 'Which group is this {{amount}} for?',
    similarName: 'There’s no {{name}} in {{group}}. Did you mean {{suggestion}}?',
    newNames: 'I don’t see {{names}} in {{group}}. Add them and split {{amount}}?',
    unknownExclusion: 'There’s no {{name}} in {{group}} to leave out. Split {{amount}} anyway?',
  },
  choices: {
    createGroup: 'New group',
    addMembers: 'Add {{names}}',
    ignoreExclusion: 'Split anyway',
  },
  suggestedGroupName: 'Friends',
  cancelled: 'Okay, I didn’t log that split.',
  refusals: {
    noParticipants: 'That leaves nobody in {{group}} to split with, so I logged nothing. Tell me again who shares it.',
    invalidName: 'I couldn’t make out the names, so I logged nothing. Try “Lina paid 45, split with me and Sam”.',
    amountTooSmall: 'That’s too small to split, so I logged nothing.',
  },
  repayment: {
    offer: 'That matches an open transfer. Shall I mark it paid?',
    otherAmount: 'That doesn’t match what’s open, so I changed nothing.',
    noTransfer: 'Nothing is open between {{names}}, so I changed nothing.',
    outdated: 'This transfer has changed. Open the group to see what’s due now.',
  },
  debts: {
    noGroups: 'Nobody owes you. Yet. Try “I paid 60 for dinner, split with Sam”.',
    none: 'Nobody owes you, and you owe nobody. Smooth waters.',
    noCredit: 'Nobody owes you right now.',
    toSelf: '{{from}} owes you {{amount}} in {{group}}.',
    fromSelf: 'You owe {{to}} {{amount}} in {{group}}.',
    betweenOthers: '{{from}} owes {{to}} {{amount}} in {{group}}.',
  },
  card: {
    cancelled: 'Not logged',
    removed: 'Split removed',
    groupDeleted: 'This group was deleted',
    openGroup: 'Open {{group}}',
    moreMembers: '+{{remainingCount}} more',
  },
};
