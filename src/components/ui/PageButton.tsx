import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_TILE, radius, space, useColours } from '@/theme';

import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface PageButtonProps extends Omit<TappableProps, 'children' | 'style'> {
  number: number;
  isInView: boolean;
  /** The thumbnail. */
  children: ReactNode;
}

/** One numbered page in a strip of them. */
export function PageButton({ number, isInView, children, ...control }: PageButtonProps) {
  const colours = useColours();
  const borderColor = isInView ? colours.primary : colours.divider;
  const numberGround = isInView ? colours.primary : colours.stageTile;

  return (
    <Tappable
      {...control}
      aria-selected={isInView}
      style={[styles.tile, { backgroundColor: colours.inset, borderColor }]}
    >
      {children}
      <View style={[styles.number, { backgroundColor: numberGround }]}>
        <Text variant="badge" colour={isInView ? 'onPrimary' : 'onStage'} inBar>
          {number}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { ...PAGE_TILE, overflow: 'hidden', borderRadius: radius.thumbnail },
  number: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: 5,
    borderTopRightRadius: space.xs,
  },
});
