import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { memoizeSection } from '../../../components/form/memoizeSection';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useDependencies } from '../../../contexts/DependenciesContext';
import type { DraftQuoteLine } from '../../../domain/estimateQuoteLines';
import {
  areAmountsLocked,
  LINE_LIMIT_MESSAGE,
} from '../../../domain/forms/quoteAmountsForm';
import type { QuoteFormValues } from '../../../domain/forms/quoteForm';
import type { QuoteLineFields } from '../../../domain/forms/quoteLineForm';
import { replaceLines } from '../../../domain/forms/quotePrefill';
import { LIMITS } from '../../../domain/limits';
import { NO_PRICE_LABEL } from '../../../domain/numberFormat';
import {
  createLineItem,
  formatLineQuantity,
} from '../../../domain/quoteDocument';
import type { CurrencyCode } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';
import { spacing } from '../../../theme/tokens';
import { QuoteLineSheet } from './QuoteLineSheet';

interface LineRowProps {
  line: DraftQuoteLine;
  currencyCode: CurrencyCode;
  onOpen?: (lineId: string) => void;
}

function UnmemoizedLineRow({
  line,
  currencyCode,
  onOpen,
}: LineRowProps): ReactElement {
  const onPress = onOpen && (() => onOpen(line.id));
  const { label, calculation, value } = createLineItem(line, currencyCode);
  return line.isPriceMissing ? (
    <ListRow
      title={label}
      subtitle={formatLineQuantity(line)}
      badge={{ label: NO_PRICE_LABEL, tone: 'warning' }}
      onPress={onPress}
    />
  ) : (
    <ListRow
      title={label}
      subtitle={calculation}
      value={value}
      onPress={onPress}
    />
  );
}

/** Memoized, so that a keystroke in the form renders no line. */
const LineRow = memo(UnmemoizedLineRow);

function UnmemoizedLinesSection({
  form,
}: {
  form: Form<QuoteFormValues>;
}): ReactElement {
  const { generateId } = useDependencies();
  // An id that no line has yet opens the sheet for a new line.
  const [openId, setOpenId] = useState<string | null>(null);
  const { lines, currencyCode } = form.values;
  const { error, handleRef } = form.getFieldProps('lines');
  const openLine = lines.find(line => line.id === openId);
  const isLocked = areAmountsLocked(form.values);
  const isFull = lines.length >= LIMITS.quoteLineCount;

  function commitLines(nextLines: DraftQuoteLine[]): void {
    form.setValues(replaceLines(form.values, nextLines));
    setOpenId(null);
  }

  function saveLine(id: string, fields: QuoteLineFields): void {
    const sourceEstimate = openLine?.sourceEstimate ?? null;
    const savedLine = { ...fields, id, sourceEstimate };
    commitLines(
      openLine
        ? lines.map(line => (line === openLine ? savedLine : line))
        : [...lines, savedLine],
    );
  }

  return (
    <Section title="Lines" isList>
      {lines.map(line => (
        <LineRow
          key={line.id}
          line={line}
          currencyCode={currencyCode}
          onOpen={isLocked ? undefined : setOpenId}
        />
      ))}
      <View style={[styles.footer, lines.length > 0 && styles.belowRows]}>
        {lines.length === 0 && (
          <Text variant="meta" color="muted">
            {isLocked
              ? 'No extra lines.'
              : 'Removal, trims, delivery or a credit.'}
          </Text>
        )}
        {!isLocked && (
          <FieldFrame
            error={error}
            hint={isFull ? LINE_LIMIT_MESSAGE : undefined}
            handleRef={handleRef}
          >
            <Button
              variant="secondary"
              icon="plus"
              label="Add line"
              isDisabled={isFull}
              onPress={() => setOpenId(generateId())}
            />
          </FieldFrame>
        )}
      </View>
      {openId !== null && (
        <QuoteLineSheet
          line={openLine}
          currencyCode={currencyCode}
          onSubmit={fields => saveLine(openId, fields)}
          onRemove={() => commitLines(lines.filter(line => line !== openLine))}
          onClose={() => setOpenId(null)}
        />
      )}
    </Section>
  );
}

export const QuoteLinesSection = memoizeSection(
  ['project', 'areaM2', 'laborRateMinor', 'lines', 'storedStatus'],
  UnmemoizedLinesSection,
);

const styles = StyleSheet.create({
  footer: { gap: spacing.m, padding: spacing.l, paddingTop: 0 },
  belowRows: { paddingTop: spacing.l },
});
