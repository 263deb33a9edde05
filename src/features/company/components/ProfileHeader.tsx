import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { RunningBond } from '../../../components/ui/RunningBond';
import { SampleBadge } from '../../../components/ui/SampleBadge';
import { Text } from '../../../components/ui/Text';
import type { BusinessProfile } from '../../../domain/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radius, spacing } from '../../../theme/tokens';

const BOND_COLUMN_COUNT = 6;

interface ProfileHeaderProps {
  profile: BusinessProfile | null;
  onEdit: () => void;
}

/** Fades toward the text. */
function getTileOpacity(_rowIndex: number, columnIndex: number): number {
  return (0.14 * columnIndex) / BOND_COLUMN_COUNT;
}

function BusinessCard({
  profile,
}: Pick<ProfileHeaderProps, 'profile'>): ReactElement {
  const styles = useStyles();
  const contactLines = profile?.name
    ? [profile.phone, profile.email].filter(Boolean)
    : ['Your name, contact details and terms go on the quotes you share.'];
  return (
    <View style={styles.card}>
      <View style={styles.bond}>
        <RunningBond
          rowCount={4}
          columnCount={BOND_COLUMN_COUNT}
          tileLength={60}
          tileWidth={28}
          color="onBrand"
          getOpacity={getTileOpacity}
        />
      </View>
      <View style={styles.nameRow}>
        <Text
          role="heading"
          variant="title"
          color="onBrand"
          numberOfLines={3}
          style={styles.name}
        >
          {profile?.name || 'Your business'}
        </Text>
        {profile?.isSample && <SampleBadge />}
      </View>
      {contactLines.length > 0 && (
        <Text selectable color="onBrand">
          {contactLines.join('\n')}
        </Text>
      )}
    </View>
  );
}

export function ProfileHeader({
  profile,
  onEdit,
}: ProfileHeaderProps): ReactElement {
  const styles = useStyles();
  const isOwnProfile = Boolean(profile?.name) && !profile?.isSample;
  return (
    <View style={styles.header}>
      <BusinessCard profile={profile} />
      {profile?.name ? (
        <View style={styles.termsRow}>
          <View style={styles.terms}>
            <Text variant="metaStrong">Quote terms</Text>
            <Text variant="meta" color="muted" numberOfLines={3}>
              {profile.quoteTerms || 'None yet'}
            </Text>
          </View>
          {isOwnProfile && (
            <IconButton
              variant="tinted"
              icon="pencil-outline"
              label="Edit business details"
              onPress={onEdit}
            />
          )}
        </View>
      ) : null}
      {!isOwnProfile && (
        <Button
          variant="secondary"
          label="Add business details"
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    gap: spacing.m,
    padding: spacing.l,
    paddingBottom: spacing.s,
    backgroundColor: colors.surface,
  },
  card: {
    gap: spacing.s,
    padding: 20,
    overflow: 'hidden',
    borderRadius: radius.modal,
    backgroundColor: colors.brand,
  },
  bond: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.s,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  termsRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  terms: { flex: 1, gap: 2 },
}));
