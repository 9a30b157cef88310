import type { ReactNode } from 'react';

import type { AttachmentLocation } from '../../../domain/chat';
import type { GroupAttachment } from '../../../domain/groupChat';
import type { Language } from '../../../domain/text';
import { GroupLinkCard } from './GroupLinkCard';
import { SplitAnswerBadge, SplitChoiceButtons } from './SplitChoiceButtons';
import { SplitExpenseCard } from './SplitExpenseCard';
import { TransferOfferCard } from './TransferOfferCard';

interface GroupAttachmentViewProps extends AttachmentLocation {
  attachment: GroupAttachment;
  language: Language;
}

export function GroupAttachmentView({ attachment, language, ...location }: GroupAttachmentViewProps): ReactNode {
  switch (attachment.kind) {
    case 'splitExpense':
      return <SplitExpenseCard location={location} attachment={attachment} language={language} />;
    case 'splitQuestion':
      return <SplitChoiceButtons location={location} choices={attachment.choices} language={language} />;
    case 'splitAnswer':
      return <SplitAnswerBadge choice={attachment.choice} language={language} />;
    case 'transferOffer':
      return <TransferOfferCard id={attachment.settlementId} language={language} />;
    case 'groupLink':
      return <GroupLinkCard groupId={attachment.groupId} language={language} />;
  }
}
