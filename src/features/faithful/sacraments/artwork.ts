import type { IconName } from '@/components';
import type { Sacrament } from '@/services/api/generated';
import type { PaletteName } from '@/theme';

export const SACRAMENT_ARTWORK: Record<Sacrament, { icon: IconName; palette: PaletteName }> = {
  baptism: { icon: 'drop', palette: 'navy' },
  confirmation: { icon: 'fire', palette: 'red' },
  eucharist: { icon: 'monstrance', palette: 'gold' },
  penance: { icon: 'hands-praying', palette: 'violet' },
  anointing: { icon: 'sun', palette: 'green' },
  holy_orders: { icon: 'church', palette: 'white' },
  marriage: { icon: 'heart', palette: 'rose' },
};
