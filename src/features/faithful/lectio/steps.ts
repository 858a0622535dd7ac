export const LECTIO_STEPS = ['reading', 'meditation', 'prayer', 'silence', 'resolution'] as const;

export type LectioStep = (typeof LECTIO_STEPS)[number];
