import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { OutlinedCard } from '../OutlinedCard';
import { RowDivider } from './RowDivider';

/** A card whose `children` are rows separated by dividers. */
export function DividedCard({ dividerInset, children }: PropsWithChildren<{ dividerInset?: number }>): ReactNode {
  return (
    <OutlinedCard>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <RowDivider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </OutlinedCard>
  );
}
