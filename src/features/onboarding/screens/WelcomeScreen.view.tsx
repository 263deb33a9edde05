import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { SaveBar } from '../../../components/form/SaveBar';
import { PageScrollView } from '../../../components/screen/PageScrollView';
import { Button } from '../../../components/ui/Button';
import { Logo } from '../../../components/ui/Logo';
import { RunningBond } from '../../../components/ui/RunningBond';
import { Text } from '../../../components/ui/Text';
import type { CurrencyCode } from '../../../domain/types';
import type { SaveStatus } from '../../../hooks/useSave';
import { useStyles } from './WelcomeScreen.styles';

interface WelcomeViewProps {
  currencyCode: CurrencyCode;
  saveStatus: SaveStatus;
  isLoadingSamples?: boolean;
  onCurrencyChange: (currencyCode: CurrencyCode) => void;
  onStartEmpty: () => void;
  onLoadSamples: () => void;
}

const ROW_COUNT = 9;
const TILE_SHADES = [0.75, 1, 0.6, 0.85, 0.7];

/** Fades toward the text, with the uneven shades of a real batch. */
function getTileOpacity(rowIndex: number, columnIndex: number): number {
  const shade =
    TILE_SHADES[(rowIndex * 2 + columnIndex) % TILE_SHADES.length] ?? 1;
  return shade * Math.min(1, (ROW_COUNT - rowIndex - 0.5) / 6.5);
}

export function WelcomeView({
  currencyCode,
  saveStatus,
  isLoadingSamples,
  onCurrencyChange,
  onStartEmpty,
  onLoadSamples,
}: WelcomeViewProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <PageScrollView>
        <View style={styles.drawing}>
          <View style={styles.drawingFill}>
            <RunningBond
              rowCount={ROW_COUNT}
              columnCount={4}
              tileLength={94}
              tileWidth={44}
              color="primary"
              getOpacity={getTileOpacity}
            />
          </View>
        </View>
        <View style={styles.introduction}>
          <Logo />
          <Text variant="figure">{'Measure once.\nQuote on the spot.'}</Text>
          <Text variant="input" color="muted">
            Projects, materials and quotes stay on this phone. No account, no
            signal needed.
          </Text>
          <CurrencyField value={currencyCode} onChange={onCurrencyChange} />
        </View>
      </PageScrollView>
      <View style={styles.actions}>
        <SaveBar
          label="Start empty"
          status={isLoadingSamples ? 'idle' : saveStatus}
          onSave={onStartEmpty}
        />
        <Button
          label="Load sample records"
          variant="secondary"
          isBusy={isLoadingSamples}
          onPress={onLoadSamples}
        />
      </View>
    </SafeAreaView>
  );
}
