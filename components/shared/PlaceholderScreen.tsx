import type { ComponentProps, ReactNode } from 'react';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen, type ScreenProps } from './Screen';

type PlaceholderScreenProps = Pick<ScreenProps, 'section' | 'title'> &
  Pick<ComponentProps<typeof QueryPlaceholder>, 'query'>;

/** A screen whose record is still loading or failed to load. */
export function PlaceholderScreen({ query, ...screenProps }: PlaceholderScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
