import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from './Card';
import { type DividerInset, Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
  dividerInset?: DividerInset;
  style?: StyleProp<ViewStyle>;
}

/** A card that draws a divider between its direct children. */
export function ListGroup({
  children,
  dividerInset = 'icon',
  style,
}: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
