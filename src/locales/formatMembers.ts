import type { Member, SettlementDetail } from '../../domain/group';
import { detectLanguage, type Language } from '../../domain/text';
import { isolateLtr, isolateRtl } from './bidi';
import { getTranslator } from './i18n';

/** Isolates a name written in the other language's script, so that it does not reorder the text around it. */
export function isolateName(name: string, language: Language): string {
  if (detectLanguage(name, language) === language) return name;
  return language === 'ar' ? isolateLtr(name) : isolateRtl(name);
}

export function getMemberName(member: Member, language: Language): string {
  return member.isMe ? getTranslator(language)('groups.self') : member.name;
}

/** Returns "Sam", "Sam and Lina" or "Sam, Omar and Lina". */
export function formatNameList(names: readonly string[], language: Language): string {
  const t = getTranslator(language);
  const isolatedNames = names.map((name) => isolateName(name, language));
  const second = isolatedNames.pop() ?? '';
  if (isolatedNames.length === 0) return second;
  return t('groups.namePair', { first: isolatedNames.join(t('groups.nameSeparator')), second });
}

/** Selects the sentence for a transfer, and returns the names that it interpolates. */
export function getTransferWording(
  { fromMember, toMember }: SettlementDetail,
  language: Language
): { direction: 'fromSelf' | 'toSelf' | 'betweenOthers'; names: { from: string; to: string } } {
  const names = { from: isolateName(fromMember.name, language), to: isolateName(toMember.name, language) };
  if (fromMember.isMe) return { direction: 'fromSelf', names };
  return { direction: toMember.isMe ? 'toSelf' : 'betweenOthers', names };
}

/** Returns "Sam pays Lina" or "You paid Lina". */
export function formatTransfer(transfer: SettlementDetail, language: Language): string {
  const { direction, names } = getTransferWording(transfer, language);
  return getTranslator(language)(`groups.transfer.${transfer.status}.${direction}`, names);
}
