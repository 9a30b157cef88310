import type { ReactNode } from 'react';

import type { AttachmentLocation } from '../../../domain/chat';
import type { GroupAttachment } from '../../../domain/groupChat';
import { GroupLinkCard } from './GroupLinkCard';
import { SplitAnswerBadge, SplitChoiceButtons } from './SplitChoiceButtons';
import { SplitExpenseCard } from './SplitExpenseCard';
import { TransferOfferCard } from './TransferOfferCard';

interface GroupAttachmentViewProps extends AttachmentLocation {
  attachment: GroupAttachment;
}

export function GroupAttachmentView({ attachment, ...location }: GroupAttachmentViewProps): ReactNode {
  switch (attachment.kind) {
    case 'splitExpense':
      return <SplitExpenseCard location={location} attachment={attachment} />;
    case 'splitQuestion':
      return <SplitChoiceButtons location={location} choices={attachment.choices} />;
    case 'splitAnswer':
      return <SplitAnswerBadge choice={attachment.choice} />;
    case 'transferOffer':
      return <TransferOfferCard id={attachment.settlementId} />;
    case 'groupLink':
      return <GroupLinkCard groupId={attachment.groupId} />;
  }
}
