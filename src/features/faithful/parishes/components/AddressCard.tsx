import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow } from '@/components';
import type { Parish } from '@/services/api/generated';
import { radius, spacing } from '@/theme';
import { getDistanceKm } from '@/utils/geography';

import { formatDistance } from '../format';
import { useNearMe } from '../hooks/useNearMe';
import { MapMarker, MapPattern } from './MapArtwork';

export function AddressCard({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { position } = useNearMe();

  return (
    <ListGroup>
      <ListRow
        leading={
          <View style={styles.artwork}>
            <MapPattern />
            <MapMarker height={40} />
          </View>
        }
        overline={t('parishes.map.show')}
        title={parish.address}
        titleVariant="label"
        subtitle={
          position
            ? `${parish.town} · ${formatDistance(getDistanceKm(position, parish))}`
            : parish.town
        }
        onPress={() => navigate('ParishMap', { parishId: parish.id })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  artwork: {
    width: 88,
    height: 72,
    marginVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
  },
});
