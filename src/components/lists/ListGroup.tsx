import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../layout/Divider';
import { SurfaceCard } from '../layout/SurfaceCard';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <SurfaceCard style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
