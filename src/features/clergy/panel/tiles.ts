import type { IconName } from '@/components';
import type { PaletteName } from '@/theme';
import type { ClergyStackParams } from '@/types/routes/clergy';

interface TileDefinition {
  route: keyof ClergyStackParams;
  labelKey: string;
  icon: IconName;
  palette: PaletteName;
}

export const PANEL_TILES = [
  {
    route: 'Formation',
    labelKey: 'clergy.formation.title',
    icon: 'graduation-cap',
    palette: 'navy',
  },
  {
    route: 'Obligations',
    labelKey: 'clergy.obligations.title',
    icon: 'check-square',
    palette: 'red',
  },
  { route: 'Certificates', labelKey: 'clergy.certificates.title', icon: 'medal', palette: 'gold' },
  { route: 'Retreats', labelKey: 'clergy.retreats.title', icon: 'candle', palette: 'violet' },
  { route: 'CashOffice', labelKey: 'clergy.cash.title', icon: 'wallet', palette: 'green' },
  { route: 'NoticeBoard', labelKey: 'clergy.notices.title', icon: 'push-pin', palette: 'navy' },
  {
    route: 'AnnouncementHelper',
    labelKey: 'clergy.announcements.title',
    icon: 'feather',
    palette: 'red',
  },
  { route: 'AddressBook', labelKey: 'clergy.addressBook.title', icon: 'phone', palette: 'navy' },
  { route: 'NameDays', labelKey: 'clergy.nameDays.title', icon: 'gift', palette: 'violet' },
] as const satisfies TileDefinition[];

/** Shown above the grid to a priest who may edit his parish. */
export const PARISH_EDITOR_TILE = {
  route: 'ParishEditor',
  labelKey: 'parishEditor.title',
  icon: 'church',
  palette: 'green',
} as const satisfies TileDefinition;

export type Tile = (typeof PANEL_TILES)[number];
