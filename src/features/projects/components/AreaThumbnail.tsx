import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AreaDraft } from '../../../domain/cutout';
import { AreaShape } from './AreaShape';

const SIDE = 38;

export function AreaThumbnail({ area }: { area: AreaDraft }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <AreaShape
        area={area}
        maxWidth={SIDE}
        maxHeight={SIDE}
        fillColor="tint"
        backgroundColor="surface"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIDE + 2,
    height: SIDE + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
