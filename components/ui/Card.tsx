import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View className={clsx('rounded-card border-2 border-border bg-surface p-3.5', className)} {...props} />
  );
}

function Divider(): ReactElement {
  return <View className="h-px bg-primary-subtle" />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-card border-2 border-border bg-surface">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListCard`, for virtualized lists. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x-2 border-border bg-surface',
        isFirst && 'rounded-t-card border-t-2',
        isLast && 'rounded-b-card border-b-2',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
