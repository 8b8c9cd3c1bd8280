import type { ReactNode } from 'react';
import { NoticeCard } from '../../../components/NoticeCard';

interface LimitNoticeProps {
  itemCount: number;
  maxCount: number;
  pluralNoun: string;
  /** Text that the user entered and that did not fit. */
  pendingText?: string;
}

/** Replaces the add control of a full list. */
export function LimitNotice({ itemCount, maxCount, pluralNoun, pendingText }: LimitNoticeProps): ReactNode {
  const isOverLimit = itemCount > maxCount;
  const instruction = `Remove ${isOverLimit ? itemCount - maxCount + 1 : 'one'} to add another.`;
  return (
    <NoticeCard
      tone="warning"
      title={`You have ${isOverLimit ? 'more than' : 'reached'} ${maxCount} ${pluralNoun}`}
      text={pendingText ? `${instruction} Not added yet: ${pendingText}` : instruction}
    />
  );
}
