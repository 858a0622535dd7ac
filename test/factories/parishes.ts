import type {
  Clergy,
  Intention,
  MassOccurrence,
  MassOccurrenceList,
  Parish,
  Stream,
} from '@/services/api/generated';

export function createParish(overrides?: Partial<Parish>): Parish {
  return {
    id: 1,
    name: 'Parafia św. Jadwigi',
    type: 'parish',
    patron: 'św. Jadwigi',
    town: 'Tomaszów Lubelski',
    deanery: 'Tomaszów',
    address: 'ul. Lipowa 12',
    lat: 50.45,
    lng: 23.42,
    phone: '84 000 00 01',
    sickCallPhone: null,
    email: 'parafia@example.org',
    website: 'https://parafia.example.org',
    officeHours: null,
    photoUrls: [],
    streamUrl: null,
    streamLiveNow: false,
    churches: [],
    unparsedSchedules: [],
    updatedAt: '2027-02-01T08:00:00Z',
    ...overrides,
  };
}

export function createMass(overrides?: Partial<MassOccurrence>): MassOccurrence {
  return {
    parishId: 1,
    churchName: null,
    date: '2027-02-03',
    time: '18:00',
    endTime: null,
    kind: 'mass',
    note: null,
    isStreamed: false,
    isConfirmed: true,
    ...overrides,
  };
}

export function createSchedule(
  items: MassOccurrence[],
  overrides?: Partial<MassOccurrenceList>,
): MassOccurrenceList {
  return {
    startDate: '2027-02-03',
    endDate: '2027-02-10',
    items,
    parishDays: [],
    feasts: [],
    updatedAt: '2027-02-01T08:00:00Z',
    ...overrides,
  };
}

export function createIntention(fields: Omit<Intention, 'parishId' | 'dateTime'>): Intention {
  return { parishId: 1, dateTime: `${fields.date}T${fields.time}:00+01:00`, ...fields };
}

export function createStream(overrides?: Partial<Stream>): Stream {
  return {
    parishId: 1,
    parishName: 'Parafia św. Jadwigi',
    town: 'Tomaszów Lubelski',
    photoUrl: null,
    streamUrl: 'https://transmisja.example.org/1',
    streamLiveNow: false,
    currentMass: null,
    nextMass: null,
    ...overrides,
  };
}

export function createClergy(overrides?: Partial<Clergy>): Clergy {
  return {
    id: 1,
    name: 'ks. Marek Zawilski',
    role: 'priest',
    title: 'proboszcz',
    parishId: 1,
    parishName: 'Parafia św. Jadwigi',
    parishTown: 'Tomaszów Lubelski',
    photoUrl: null,
    bio: null,
    nameDay: '04-25',
    ...overrides,
  };
}
