import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { SectionHeader } from '../text/SectionHeader';
import { ListGroup } from './ListGroup';

export function ListSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.cardGap } });
