import type { ReactNode } from 'react';
import { Icon, type IconName } from '../graphics/Icon';
import { Centred } from '../layout/containers';
import { Heading, Text } from '../theme/Text';

interface Props {
  picture: IconName | ReactNode;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be: an empty list, or one that failed to load. */
export function EmptyState({ picture, title, body, children }: Props) {
  return (
    <Centred>
      {typeof picture === 'string' ? <Icon name={picture as IconName} color="primary" size={44} /> : picture}
      <Heading variant="title" centred>
        {title}
      </Heading>
      {body && (
        <Text color="muted" centred>
          {body}
        </Text>
      )}
      {children}
    </Centred>
  );
}
